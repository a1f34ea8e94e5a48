import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

const REAL_DATA_DIRECTORY =
  process.env.REAL_DATA_DIRECTORY ?? path.resolve(import.meta.dirname, '../../../shared/data');

export type RealAd = Record<
  | 'source'
  | 'vehicle_type'
  | 'title'
  | 'brand'
  | 'model'
  | 'version'
  | 'year_text'
  | 'model_year'
  | 'km_text'
  | 'km'
  | 'price_text'
  | 'price_brl'
  | 'city'
  | 'state'
  | 'fuel'
  | 'transmission'
  | 'fipe_code',
  string
>;

export function getRealDataPath(relativePath: string): string {
  const filePath = path.join(REAL_DATA_DIRECTORY, relativePath);
  if (!existsSync(filePath)) {
    throw new Error(`Real test data is missing at ${filePath}. Set REAL_DATA_DIRECTORY.`);
  }
  return filePath;
}

export function readRealAds(): RealAd[] {
  const text = readFileSync(getRealDataPath('ads.csv'), 'utf8');
  return Papa.parse<RealAd>(text, { header: true, skipEmptyLines: true }).data;
}
