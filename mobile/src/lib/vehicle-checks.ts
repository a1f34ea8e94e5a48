import { comparePrice, toCentavos, type AdDetail, type OwnVehicle } from '@tabelou/contract';

/** The API sends the private fields to the owner alone. */
export function isOwnVehicle(vehicle: AdDetail | OwnVehicle): boolean {
  return 'purchaseCost' in vehicle;
}

export function isOutlierPrice(priceReais: number, referenceReais: number): boolean {
  return comparePrice(toCentavos(priceReais), toCentavos(referenceReais)).isPriceOutlier;
}
