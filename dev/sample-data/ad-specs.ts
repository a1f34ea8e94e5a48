import type { VehicleStatus } from '@tabelou/contract';
import { OUTDATED_ROW, SAMPLE_VERSIONS, ZERO_KM_MODEL_YEAR, type SampleVersion } from './catalogue';
import { PAINT_COLOURS, type PaintColour } from './pictures/paint';
import { createRandom } from './random';
import { DEALER_AUTH_ID, PRIVATE_SELLER_AUTH_IDS, SELLER_AUTH_ID, STORE_AUTH_IDS } from './users';

/** A sample vehicle, with times relative to the moment of seeding and prices relative to FIPE. */
export interface AdSpec {
  ownerAuthId: string;
  status: VehicleStatus;
  version: SampleVersion;
  modelYear: number;
  colour: PaintColour;
  /** `level_change` is a price whose badge level differs between last month and this one. */
  differencePercent: number | 'level_change';
  /** Days since the vehicle was acquired and advertised. */
  ageInDays: number;
  /** The dealer's profit as a percentage of the price; absent for a missing cost. */
  marginPercent?: number;
  daysSinceSale?: number;
  zeroKm?: boolean;
  /** A version name that is not in the catalogue, so that the ad has no badge. */
  typedVersion?: string;
  isFavorite?: boolean;
}
type AdOverrides = Partial<AdSpec>;

const STORE_AD_COUNT = 170;
/** Fewer colours mean fewer pictures to render. */
const NON_CAR_COLOURS: PaintColour[] = ['Branco', 'Vermelho', 'Azul'];
// prettier-ignore
const DIFFERENCE_PERCENTS = [-16, -13, -11, -8, -6, -4, -3, -2, -1, 0, 1, 2, 2, 3, 4, 4, 7, 8, 10, 13];

function selectVersion(namePrefix: string, modelYear: number, colour: PaintColour): AdOverrides {
  const version = SAMPLE_VERSIONS.find(({ versionName }) => versionName.startsWith(namePrefix));
  if (!version) throw new Error(`No sample version name starts with "${namePrefix}".`);
  return { version, modelYear, colour };
}

/** The newest ads, in order: the first page shows every body style and every badge state. */
// prettier-ignore
const FIRST_PAGE_ADS: AdOverrides[] = [
  { ...selectVersion('HR-V EXL', 2023, 'Azul'), differencePercent: -12, isFavorite: true },
  { ...selectVersion('Argo Trekking', 2023, 'Vermelho'), differencePercent: 0 },
  { ...selectVersion('Corolla XEi', 2020, 'Prata'), differencePercent: -7, isFavorite: true },
  { ...selectVersion('CG 160 Titan', 2024, 'Vermelho'), differencePercent: 8 },
  { ...selectVersion('Hilux CD SRV', 2022, 'Branco'), differencePercent: 3, isFavorite: true },
  { ...selectVersion('T-Cross Highline', ZERO_KM_MODEL_YEAR, 'Cinza'), differencePercent: -6, zeroKm: true },
  { ...selectVersion('Delivery', 2022, 'Vermelho'), differencePercent: -9 },
  { ...selectVersion('Onix LT ', 2022, 'Preto'), differencePercent: -38 },
  { ...selectVersion(OUTDATED_ROW.versionName, OUTDATED_ROW.modelYear, 'Prata'), differencePercent: -2 },
  { ...selectVersion('PCX', 2024, 'Azul'), differencePercent: -11 },
  { ...selectVersion('Gol 1.6', 2016, 'Branco'), typedVersion: 'Gol Rallye 1.6 série especial' },
  { ...selectVersion('Corolla XEi', 2020, 'Preto'), differencePercent: 9 },
].map((ad, index) => ({
  ...ad,
  ownerAuthId: STORE_AUTH_IDS[index % 7] as string,
  ageInDays: 0.01 + index * 0.04,
}));

const OTHER_ADS: AdOverrides[] = [
  ...Array.from({ length: STORE_AD_COUNT }, () => ({})),
  ...PRIVATE_SELLER_AUTH_IDS.map((ownerAuthId) => ({ ownerAuthId })),
  ...PRIVATE_SELLER_AUTH_IDS.slice(10, 40).map((ownerAuthId) => ({ ownerAuthId })),
  {
    ...selectVersion('Civic EXL', 2019, 'Cinza'),
    status: 'sold',
    ageInDays: 20,
    daysSinceSale: 2,
    isFavorite: true,
  },
];

const SELLER_ADS: AdOverrides[] = [
  { ...selectVersion('Polo Highline', 2021, 'Azul'), differencePercent: 7 },
  { ...selectVersion('Fazer', 2022, 'Azul'), differencePercent: -6 },
  { ...selectVersion('Ka SE', 2018, 'Branco'), status: 'draft' },
];

const DEALER_BRANDS = ['Toyota', 'Volkswagen', 'Honda', 'Fiat', 'Chevrolet', 'Hyundai', 'Jeep'];
const DEALER_VERSIONS = SAMPLE_VERSIONS.filter(
  ({ type, brand }) => type === 'car' && DEALER_BRANDS.includes(brand),
);

function buildSale(daysSinceSale: number, marginPercent?: number): AdOverrides {
  const ageInDays = daysSinceSale + 12 + (daysSinceSale % 40);
  return { status: 'sold', daysSinceSale, ageInDays, marginPercent };
}

const DEALER_ADS: AdOverrides[] = [
  ...[2, 4, 7, 9, 12, 15, 18, 23, 27, 31, 36, 44, 52, 64, 78, 95, 131].map((ageInDays) => ({
    ageInDays,
    marginPercent: 7 + (ageInDays % 8),
  })),
  ...[41, 48, 56].map((ageInDays) => ({
    ageInDays,
    marginPercent: 9,
    differencePercent: 'level_change' as const,
  })),
  { ageInDays: 5 },
  ...[1, 2, 3].map((ageInDays) => ({ ageInDays, status: 'draft' as const, marginPercent: 11 })),
  { ageInDays: 70, status: 'archived', marginPercent: 6 },
  // The gap leaves one week with only a loss and one without a sale.
  ...Array.from({ length: 56 }, (_, index) => Math.floor(index * 3.7))
    .filter((daysSinceSale) => daysSinceSale < 31 || daysSinceSale > 53)
    .map((daysSinceSale) => buildSale(daysSinceSale, 12 - (daysSinceSale % 7))),
  buildSale(38, -5),
  buildSale(0, 9),
  buildSale(0),
];

function completeSpec(overrides: AdOverrides, index: number): AdSpec {
  const random = createRandom(`ad:${index}`);
  const versions = overrides.ownerAuthId === DEALER_AUTH_ID ? DEALER_VERSIONS : SAMPLE_VERSIONS;
  const { version = random.pickItem(versions) } = overrides;
  const lastUsedYear = Math.min(version.lastYear, ZERO_KM_MODEL_YEAR - 1);
  return {
    ownerAuthId: random.pickItem(STORE_AUTH_IDS),
    status: 'active',
    version,
    modelYear: random.getInteger(Math.max(version.firstYear, lastUsedYear - 7), lastUsedYear),
    colour: random.pickItem(version.type === 'car' ? PAINT_COLOURS : NON_CAR_COLOURS),
    differencePercent: random.pickItem(DIFFERENCE_PERCENTS),
    ageInDays: random.getInteger(60, 4500) / 100,
    ...overrides,
  };
}

export const AD_SPECS: AdSpec[] = [
  ...FIRST_PAGE_ADS,
  ...OTHER_ADS,
  ...SELLER_ADS.map((ad) => ({ ...ad, ownerAuthId: SELLER_AUTH_ID })),
  ...DEALER_ADS.map((ad) => ({ ...ad, ownerAuthId: DEALER_AUTH_ID })),
].map(completeSpec);
