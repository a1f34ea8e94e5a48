import type { Fuel } from '@tabelou/contract';
import type { BodyStyle } from './pictures/render-picture';

/** `value` is the invented value of `lastYear`, in reais. */
type VersionEntry = [name: string, fuel: Fuel, firstYear: number, lastYear: number, value: number];
type ModelEntry = [brand: string, model: string, bodyStyle: BodyStyle, versions: VersionEntry[]];

/** Append only: a version's FIPE code follows from its index, and dev databases store the codes. */
// prettier-ignore
export const SAMPLE_MODELS: ModelEntry[] = [
  ['Toyota', 'Corolla', 'sedan', [
    ['XEi 2.0 Flex 16V Aut.', 'flex', 2014, 2026, 158_400],
    ['GLi 2.0 Flex 16V Aut.', 'flex', 2020, 2025, 136_900],
    ['Altis Premium 1.8 Hybrid Aut.', 'hybrid', 2020, 2026, 187_300],
  ]],
  ['Toyota', 'Corolla Cross', 'suv', [['XRE 2.0 Flex 16V Aut.', 'flex', 2022, 2026, 176_800]]],
  ['Toyota', 'Hilux', 'pickup', [
    ['CD SRV 4x4 2.8 Diesel Aut.', 'diesel', 2016, 2026, 288_500],
    ['CD SRX 4x4 2.8 Diesel Aut.', 'diesel', 2017, 2025, 301_200],
  ]],
  ['Volkswagen', 'Gol', 'hatch', [
    ['1.0 Flex 12V 5p', 'flex', 2017, 2023, 53_700],
    ['1.6 MSI Flex 8V 5p', 'flex', 2015, 2022, 56_900],
    ['Trendline 1.0 Flex 8V 5p', 'flex', 2014, 2018, 39_800],
  ]],
  ['Volkswagen', 'Polo', 'hatch', [
    ['Track 1.0 Flex 12V 5p', 'flex', 2023, 2026, 81_600],
    ['Highline 1.0 TSI Flex Aut.', 'flex', 2018, 2026, 113_200],
  ]],
  ['Volkswagen', 'Virtus', 'sedan', [['Comfortline 1.0 TSI Flex Aut.', 'flex', 2018, 2025, 109_500]]],
  ['Volkswagen', 'T-Cross', 'suv', [
    ['Comfortline 1.0 TSI Flex Aut.', 'flex', 2020, 2026, 146_300],
    ['Highline 1.4 TSI Flex Aut.', 'flex', 2020, 2026, 162_700],
  ]],
  ['Honda', 'HR-V', 'suv', [
    ['EX 1.8 Flex 16V Aut.', 'flex', 2016, 2021, 106_400],
    ['EXL 1.5 Flex Aut.', 'flex', 2023, 2026, 159_800],
    ['Touring 1.5 Turbo Flex Aut.', 'flex', 2023, 2026, 192_600],
  ]],
  ['Honda', 'Civic', 'sedan', [
    ['EXL 2.0 Flex 16V Aut.', 'flex', 2017, 2021, 124_900],
    ['Touring 1.5 Turbo Aut.', 'gasoline', 2017, 2021, 146_100],
  ]],
  ['Honda', 'Fit', 'hatch', [['EX 1.5 Flex 16V Aut.', 'flex', 2013, 2021, 87_200]]],
  ['Fiat', 'Argo', 'hatch', [
    ['1.0 Flex 6V', 'flex', 2018, 2026, 76_300],
    ['Drive 1.3 Flex 8V', 'flex', 2018, 2025, 82_400],
    ['Trekking 1.3 Flex 8V', 'flex', 2020, 2026, 90_700],
  ]],
  ['Fiat', 'Mobi', 'hatch', [['Like 1.0 Flex 5p', 'flex', 2017, 2026, 66_100]]],
  ['Fiat', 'Cronos', 'sedan', [['Drive 1.3 Flex 8V', 'flex', 2019, 2025, 85_900]]],
  ['Fiat', 'Strada', 'pickup', [['Volcano 1.3 Flex CD', 'flex', 2021, 2026, 119_400]]],
  ['Fiat', 'Toro', 'pickup', [
    ['Freedom 1.3 Turbo Flex Aut.', 'flex', 2022, 2026, 147_500],
    ['Volcano 2.0 4x4 Diesel Aut.', 'diesel', 2017, 2024, 156_200],
  ]],
  ['Chevrolet', 'Onix', 'hatch', [
    ['LT 1.0 Flex 12V 5p', 'flex', 2020, 2026, 83_800],
    ['LTZ 1.4 Flex 8V 5p', 'flex', 2013, 2019, 61_500],
    ['Premier 1.0 Turbo Flex Aut.', 'flex', 2020, 2026, 111_900],
  ]],
  ['Chevrolet', 'Onix Plus', 'sedan', [['LTZ 1.0 Turbo Flex Aut.', 'flex', 2020, 2026, 108_600]]],
  ['Chevrolet', 'Tracker', 'suv', [['Premier 1.2 Turbo Flex Aut.', 'flex', 2021, 2026, 151_400]]],
  ['Chevrolet', 'S10', 'pickup', [['LTZ 2.8 4x4 CD Diesel Aut.', 'diesel', 2014, 2025, 246_700]]],
  ['Hyundai', 'HB20', 'hatch', [
    ['Comfort 1.0 Flex 12V', 'flex', 2014, 2026, 79_900],
    ['Platinum 1.0 Turbo Flex Aut.', 'flex', 2022, 2025, 99_300],
  ]],
  ['Hyundai', 'Creta', 'suv', [['Limited 1.0 Turbo Flex Aut.', 'flex', 2022, 2026, 143_100]]],
  ['Jeep', 'Renegade', 'suv', [['Longitude 1.3 Turbo Flex Aut.', 'flex', 2022, 2026, 131_800]]],
  ['Jeep', 'Compass', 'suv', [
    ['Longitude 1.3 Turbo Flex Aut.', 'flex', 2022, 2026, 168_200],
    ['Limited 2.0 4x4 Diesel Aut.', 'diesel', 2018, 2024, 171_600],
  ]],
  ['Renault', 'Kwid', 'hatch', [['Zen 1.0 Flex 12V 5p', 'flex', 2018, 2026, 61_700]]],
  ['Nissan', 'Kicks', 'suv', [['Advance 1.6 Flex 16V Aut.', 'flex', 2021, 2025, 114_500]]],
  ['Nissan', 'Versa', 'sedan', [['Exclusive 1.6 Flex 16V Aut.', 'flex', 2021, 2025, 116_300]]],
  ['Ford', 'Ka', 'hatch', [['SE 1.0 Flex 5p', 'flex', 2015, 2021, 49_600]]],
  ['Ford', 'Ranger', 'pickup', [['XLT 3.2 4x4 CD Diesel Aut.', 'diesel', 2014, 2023, 178_900]]],
  ['BYD', 'Dolphin', 'hatch', [['GS Elétrico Aut.', 'electric', 2024, 2026, 138_700]]],
  ['BMW', '320i', 'sedan', [['M Sport 2.0 Turbo Flex Aut.', 'flex', 2019, 2025, 318_400]]],
  ['Honda', 'CG 160', 'motorcycle', [
    ['Fan Flex', 'flex', 2016, 2026, 20_150],
    ['Titan Flex', 'flex', 2016, 2026, 22_380],
    ['Start', 'gasoline', 2016, 2026, 18_420],
  ]],
  ['Honda', 'CB 300F', 'motorcycle', [['Twister ABS Flex', 'flex', 2023, 2026, 28_640]]],
  ['Honda', 'Biz', 'scooter', [['125 Flex', 'flex', 2014, 2026, 18_270]]],
  ['Honda', 'PCX', 'scooter', [['160 DLX ABS', 'gasoline', 2023, 2026, 23_510]]],
  ['Yamaha', 'Fazer', 'motorcycle', [['FZ25 250 ABS Flex', 'flex', 2018, 2026, 25_730]]],
  ['Yamaha', 'MT-03', 'motorcycle', [['321 ABS', 'gasoline', 2017, 2026, 34_960]]],
  ['Yamaha', 'NMax', 'scooter', [['160 ABS', 'gasoline', 2017, 2026, 24_290]]],
  ['Kawasaki', 'Z400', 'motorcycle', [['ABS', 'gasoline', 2020, 2024, 31_840]]],
  ['Mercedes-Benz', 'Accelo', 'truck', [
    ['815 4x2 Diesel', 'diesel', 2013, 2023, 254_000],
    ['1016 4x2 Diesel', 'diesel', 2013, 2023, 287_500],
  ]],
  ['Mercedes-Benz', 'Atego', 'truck', [['1719 4x2 Diesel', 'diesel', 2013, 2025, 398_200]]],
  ['Volkswagen', 'Delivery', 'truck', [['11.180 4x2 Diesel', 'diesel', 2018, 2026, 372_600]]],
  ['Volvo', 'VM', 'truck', [['270 4x2 Diesel', 'diesel', 2013, 2023, 361_900]]],
  ['Scania', 'P 280', 'truck', [['B 4x2 Diesel', 'diesel', 2019, 2025, 563_400]]],
  ['Iveco', 'Tector', 'truck', [['11-190 4x2 Diesel', 'diesel', 2020, 2025, 296_800]]],
];
