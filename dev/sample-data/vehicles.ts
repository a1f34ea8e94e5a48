import {
  getBusinessDate,
  getMaxBelowFipePrice,
  getPriceAtPercent,
  toCentavos,
  type VehicleType,
} from '@tabelou/contract';
import type { UserRow } from '@tabelou/server/models/users';
import type { VehicleRow, vehicles } from '@tabelou/server/models/vehicles';
import { getCatalogue, type Catalogue } from '@tabelou/server/services/catalogue/catalogue';
import { matchVersions } from '@tabelou/server/services/catalogue/match-versions';
import type { ServiceContext } from '@tabelou/server/services/context';
import { lookUpValues, type VehicleIdentity } from '@tabelou/server/services/fipe/lookup';
import { getReferenceHistory } from '@tabelou/server/services/fipe/reference-history';
import { subHours } from 'date-fns/subHours';
import { AD_SPECS, type AdSpec } from './ad-specs';
import { getSampleValueCentavos, ZERO_KM_MODEL_YEAR } from './catalogue';
import { buildDescription } from './descriptions';
import { createRandom, deriveUuid } from './random';

type NewVehicle = typeof vehicles.$inferInsert;
type Identity = VehicleIdentity & Pick<VehicleRow, 'type' | 'brand' | 'model' | 'version'>;

export interface SampleAd {
  id: string;
  spec: AdSpec;
  identity: Identity;
  askingPriceCentavos: number;
}

const YEARLY_KM: Record<VehicleType, number> = { car: 12_000, motorcycle: 6000, truck: 42_000 };

/** With a real FIPE table, the ad takes the real version that best matches the sample one. */
function resolveIdentity(catalogue: Catalogue, spec: AdSpec): Identity {
  const { modelYear, zeroKm = false, typedVersion } = spec;
  const { fipeCode, type, brand, model, versionName, fuel } = spec.version;
  const entry = typedVersion
    ? undefined
    : (catalogue.versionsByCode.get(fipeCode) ??
      matchVersions(catalogue, { type, q: `${brand} ${versionName}`, modelYear }, 1)[0]);
  return {
    type,
    modelYear,
    zeroKm,
    fuel,
    fipeCode: entry?.fipeCode ?? null,
    brand: entry?.brand ?? brand,
    model: entry?.model ?? model,
    version: entry?.version ?? typedVersion ?? versionName,
  };
}

/** Sellers advertise round figures, such as R$ 89.900 or R$ 18.400. */
function roundPrice(centavos: number): number {
  if (centavos < 6_000_000) return Math.round(centavos / 10_000) * 10_000;
  return Math.round(centavos / 100_000) * 100_000 - 10_000;
}

/** Returns a price that is below FIPE in exactly one of the two newest months. */
async function findLevelChangePrice(
  context: ServiceContext,
  identity: Identity,
): Promise<number | null> {
  const history = await getReferenceHistory(context, context.database, identity);
  const limits = history.slice(-2).map(({ value }) => getMaxBelowFipePrice(toCentavos(value)));
  if (limits.length < 2) return null;
  const roundedPrice = Math.floor(Math.max(...limits) / 10_000) * 10_000;
  return roundedPrice > Math.min(...limits) ? roundedPrice : Math.max(...limits);
}

/** Resolves the specs against the stored catalogue and values. */
export async function resolveSampleAds(context: ServiceContext): Promise<SampleAd[]> {
  const catalogue = await getCatalogue(context);
  const ads = AD_SPECS.map((spec, index) => ({
    id: deriveUuid(`vehicle:${index}`),
    spec,
    identity: resolveIdentity(catalogue, spec),
  }));
  const identities = ads.map(({ identity }) => identity);
  const results = await lookUpValues(context, context.database, identities);

  async function getAskingPrice(
    { spec, identity }: (typeof ads)[number],
    index: number,
  ): Promise<number> {
    const { version, modelYear, differencePercent } = spec;
    const value =
      results[index]?.value?.valueCentavos ?? getSampleValueCentavos(version, modelYear);
    if (differencePercent === 'level_change')
      return (await findLevelChangePrice(context, identity)) ?? value;
    return differencePercent === 0
      ? value
      : roundPrice(getPriceAtPercent(value, 100 + differencePercent));
  }
  return Promise.all(
    ads.map(async (ad, index) => ({ ...ad, askingPriceCentavos: await getAskingPrice(ad, index) })),
  );
}

export function buildVehicleRow(ad: SampleAd, owner: UserRow, now: Date): NewVehicle {
  const { id, spec, identity, askingPriceCentavos } = ad;
  const { status, marginPercent, daysSinceSale } = spec;
  const random = createRandom(id);
  const createdAt = subHours(now, spec.ageInDays * 24);
  const expectedKm = (ZERO_KM_MODEL_YEAR + 0.5 - spec.modelYear) * YEARLY_KM[identity.type];
  const extraCostsCentavos = random.getInteger(0, 24) * 15_000;
  const costs = marginPercent !== undefined && {
    purchaseCostCentavos: roundPrice(
      getPriceAtPercent(askingPriceCentavos, 100 - marginPercent) - extraCostsCentavos,
    ),
    extraCostsCentavos,
    acquiredAt: getBusinessDate(createdAt),
    plate: `TST${random.getInteger(0, 9)}A${random.getInteger(10, 99)}`,
  };
  const sale = daysSinceSale !== undefined && {
    soldAt: getBusinessDate(subHours(now, daysSinceSale * 24)),
    salePriceCentavos: askingPriceCentavos - random.getInteger(0, 2) * 50_000,
  };
  return {
    id,
    ownerId: owner.id,
    status,
    ...identity,
    km: spec.zeroKm ? 0 : Math.round((expectedKm * random.getInteger(55, 135)) / 10_000) * 100,
    colour: spec.colour,
    askingPriceCentavos,
    description: buildDescription(spec, owner.storeName !== null, random),
    cityId: owner.cityId,
    publishedAt: status === 'draft' ? null : createdAt,
    createdAt,
    updatedAt: createdAt,
    ...costs,
    ...sale,
  };
}
