import type { users } from '@tabelou/server/models/users';
import { searchCities } from '@tabelou/server/services/cities/cities';
import { addPlanPeriod } from '@tabelou/server/services/plans/paid-plan';
import { createRandom } from './random';

type SampleUser = typeof users.$inferInsert;

export const BUYER_AUTH_ID = 'dev:buyer';
export const SELLER_AUTH_ID = 'dev:seller';
export const DEALER_AUTH_ID = 'dev:dealer';

const STORES = [
  ['Jacarandá Seminovos', 'São Paulo/SP'],
  ['Maré Alta Veículos', 'Rio de Janeiro/RJ'],
  ['Trem Bão Automóveis', 'Belo Horizonte/MG'],
  ['Pinhão Multimarcas', 'Curitiba/PR'],
  ['Chimarrão Motors', 'Porto Alegre/RS'],
  ['Tesourinha Veículos', 'Brasília/DF'],
  ['Dendê Seminovos', 'Salvador/BA'],
  ['Andorinha Azul Veículos', 'Campinas/SP'],
  ['Pequi Multimarcas', 'Goiânia/GO'],
  ['Sombrinha Automóveis', 'Recife/PE'],
] as const;
const CITY_NAMES = [
  ...STORES.map(([, cityName]) => cityName),
  ...['Guarulhos/SP', 'Santo André/SP', 'Osasco/SP', 'Santos/SP', 'Sorocaba/SP', 'Niterói/RJ'],
  ...['Ribeirão Preto/SP', 'Uberlândia/MG', 'Vitória/ES', 'Londrina/PR', 'Florianópolis/SC'],
  ...['Joinville/SC', 'Caxias do Sul/RS', 'Campo Grande/MS', 'Cuiabá/MT', 'Fortaleza/CE'],
  ...['Natal/RN', 'Maceió/AL', 'Belém/PA', 'Manaus/AM'],
];
const GIVEN_NAMES = [
  ...['Aline', 'Bruno', 'Camila', 'Diego', 'Elaine', 'Fábio', 'Gabriela', 'Henrique'],
  ...['Juliana', 'Leandro', 'Mariana', 'Otávio', 'Patrícia', 'Rafael', 'Simone', 'Thiago'],
];
const SURNAMES = [
  'Almeida',
  'Barbosa',
  'Cardoso',
  'Freitas',
  'Lima',
  'Nogueira',
  'Rocha',
  'Teixeira',
];
const PRIVATE_SELLER_COUNT = 60;

/** No ID token maps to these ids, so nobody can sign in to their accounts or delete them. */
export const STORE_AUTH_IDS = STORES.map((_, index) => `sample:store:${index}`);
export const PRIVATE_SELLER_AUTH_IDS = Array.from(
  { length: PRIVATE_SELLER_COUNT },
  (_, index) => `sample:seller:${index}`,
);

function buildSeller(
  authId: string,
  cityName: string,
  fields: Partial<SampleUser> = {},
): SampleUser {
  const random = createRandom(authId);
  const displayName = `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(SURNAMES)}`;
  return { authId, displayName, role: 'seller', cityId: searchCities(cityName)[0]?.id, ...fields };
}

export function buildSampleUsers(now: Date, dealerSiteUrl: string): SampleUser[] {
  const paidPlan = { plan: 'annual', planExpiresAt: addPlanPeriod(now, 'annual') } as const;
  const sellers = [
    buildSeller(SELLER_AUTH_ID, 'Campinas/SP', { displayName: 'Sérgio Ramalho' }),
    buildSeller(DEALER_AUTH_ID, 'São Paulo/SP', {
      displayName: 'Denise Carvalho',
      storeName: 'Ipê Roxo Veículos',
      storeWebsite: dealerSiteUrl,
      ...paidPlan,
    }),
    ...STORES.map(([storeName, cityName], index) =>
      buildSeller(STORE_AUTH_IDS[index] as string, cityName, { storeName, ...paidPlan }),
    ),
    ...PRIVATE_SELLER_AUTH_IDS.map((authId, index) =>
      buildSeller(authId, CITY_NAMES[index % CITY_NAMES.length] as string),
    ),
  ];
  return [
    buildSeller(BUYER_AUTH_ID, 'São Paulo/SP', { displayName: 'Beatriz Moraes', role: 'buyer' }),
    // (11) 90000-00NN is visibly a placeholder, and still passes the profile form's validation.
    ...sellers.map((seller, index) => ({ ...seller, contactPhone: `+${5511900000001 + index}` })),
  ];
}
