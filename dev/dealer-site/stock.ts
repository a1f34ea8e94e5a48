import { toReais } from '@tabelou/contract';
import {
  getSampleValueCentavos,
  SAMPLE_VERSIONS,
  type SampleVersion,
} from '../sample-data/catalogue';
import { PAINT_COLOURS, type PaintColour } from '../sample-data/pictures/paint';

export interface StockVehicle {
  id: number;
  version: SampleVersion;
  modelYear: number;
  km: number;
  colour: PaintColour;
  /** In reais. */
  price: number;
}

const CAR_VERSIONS = SAMPLE_VERSIONS.filter((version) => version.type === 'car');

function buildStock(firstId: number, vehicleCount: number): StockVehicle[] {
  return Array.from({ length: vehicleCount }, (_, index) => {
    const id = firstId + index;
    const version = CAR_VERSIONS[(id * 13) % CAR_VERSIONS.length] as SampleVersion;
    const modelYear = Math.max(version.firstYear, version.lastYear - 1 - (id % 4));
    const price = toReais(getSampleValueCentavos(version, modelYear)) * (0.88 + (id % 11) / 50);
    return {
      id,
      version,
      modelYear,
      km: 9000 + ((id * 7919) % 80_000),
      colour: PAINT_COLOURS[id % PAINT_COLOURS.length] as PaintColour,
      price: Math.round(price / 1000) * 1000 - 100,
    };
  });
}

export const FEATURED_STOCK = buildStock(101, 5);
export const FULL_STOCK = buildStock(201, 80);

export function findStockVehicle(id: string): StockVehicle | undefined {
  return [...FEATURED_STOCK, ...FULL_STOCK].find((vehicle) => String(vehicle.id) === id);
}
