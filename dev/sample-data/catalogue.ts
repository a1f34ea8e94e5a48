import { buildFipeCode, type Fuel, type VehicleType } from '@tabelou/contract';
import type { FipeTable } from '@tabelou/server/services/fipe-table-file/fipe-table';
import { getBusinessMonth, shiftMonth } from '@tabelou/server/services/fipe/months';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { SAMPLE_MODELS } from './models';
import type { BodyStyle } from './pictures/render-picture';

export interface SampleVersion {
  fipeCode: string;
  type: VehicleType;
  bodyStyle: BodyStyle;
  brand: string;
  model: string;
  /** Starts with the model, as FIPE's names do. */
  versionName: string;
  fuel: Fuel;
  firstYear: number;
  lastYear: number;
  /** The value of `lastYear` in `BASE_MONTH`, in reais. */
  baseValue: number;
}

const BASE_MONTH = '2026-10';
const HISTORY_MONTH_COUNT = 12;
/** A version that reaches this model year also has a 0 km row. */
export const ZERO_KM_MODEL_YEAR = 2026;
/** The two newest tables omit this row, so its value is outdated. */
export const OUTDATED_ROW = { versionName: 'Fit EX 1.5 Flex 16V Aut.', modelYear: 2013 };

/** No real table has a code with one of these prefixes. */
export const SAMPLE_CODE_PREFIXES: Record<VehicleType, string> = {
  car: '399',
  truck: '599',
  motorcycle: '799',
};

function getVehicleType(bodyStyle: BodyStyle): VehicleType {
  if (bodyStyle === 'motorcycle' || bodyStyle === 'scooter') return 'motorcycle';
  return bodyStyle === 'truck' ? 'truck' : 'car';
}

export const SAMPLE_VERSIONS: SampleVersion[] = SAMPLE_MODELS.flatMap(
  ([brand, model, bodyStyle, versions], modelIndex) =>
    versions.map(([name, fuel, firstYear, lastYear, baseValue], versionIndex) => {
      const type = getVehicleType(bodyStyle);
      const serial = String(modelIndex * 10 + versionIndex).padStart(3, '0');
      return {
        fipeCode: buildFipeCode(SAMPLE_CODE_PREFIXES[type] + serial),
        type,
        bodyStyle,
        brand,
        model,
        versionName: `${model} ${name}`,
        fuel,
        firstYear,
        lastYear,
        baseValue,
      };
    }),
);

/**
 * `modelYear` is null for 0 km. The value depends on `referenceMonth` and never on the clock, so a
 * table built next month continues the history that a dev database already holds.
 */
export function getSampleValueCentavos(
  { fipeCode, baseValue, lastYear }: SampleVersion,
  modelYear: number | null,
  referenceMonth = BASE_MONTH,
): number {
  const monthOffset = differenceInCalendarMonths(parseISO(referenceMonth), parseISO(BASE_MONTH));
  const ageFactor = modelYear === null ? 1.12 : 0.94 ** (lastYear - modelYear);
  const phase = Number.parseInt(fipeCode) + (modelYear ?? 0);
  const monthFactor = 0.997 ** monthOffset * (1 + 0.011 * Math.sin(0.8 * monthOffset + phase));
  return Math.round(baseValue * ageFactor * monthFactor) * 100;
}

function listModelYears({ firstYear, lastYear }: SampleVersion): (number | null)[] {
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return lastYear === ZERO_KM_MODEL_YEAR ? [...years, null] : years;
}

/** Returns the tables of the 12 months that end with the month of `now`, oldest first. */
export function buildSampleTables(now: Date): FipeTable[] {
  return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) => {
    const ageInMonths = HISTORY_MONTH_COUNT - 1 - index;
    const referenceMonth = shiftMonth(getBusinessMonth(now), -ageInMonths);
    const rows = SAMPLE_VERSIONS.flatMap((version) =>
      listModelYears(version).map((modelYear) => ({
        type: version.type,
        fipeCode: version.fipeCode,
        brandName: version.brand,
        versionName: version.versionName,
        modelYear,
        fuel: version.fuel,
        valueCentavos: getSampleValueCentavos(version, modelYear, referenceMonth),
      })),
    ).filter(
      ({ versionName, modelYear }) =>
        ageInMonths >= 2 ||
        versionName !== OUTDATED_ROW.versionName ||
        modelYear !== OUTDATED_ROW.modelYear,
    );
    return { referenceMonth, rows };
  });
}
