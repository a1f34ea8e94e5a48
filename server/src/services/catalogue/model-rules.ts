import type { VehicleType } from '@tabelou/contract';

/** A pattern over FIPE's version name, and the model, in which `$1` is the pattern's first group. */
type ModelRule = [pattern: RegExp, model: string];

const LETTERS_AND_NUMBER: ModelRule = [/^([A-Z]{1,3})[- ](\d+)/, '$1 $2'];

/** Exceptions to the general rules of `deriveModels`, by type and brand. The first match wins. */
export const MODEL_RULES: Record<VehicleType, Partial<Record<string, ModelRule[]>>> = {
  car: {
    'Asia Motors': [[/^Jipe (\w+)/, '$1']],
    Audi: [
      [/^RS (Q\d)/, 'RS $1'],
      [/^(RS )?E-TRON GT/i, '$1e-tron GT'],
      [/^E-TRON/i, 'e-tron'],
      [/^Avant (RS2)/, '$1'],
    ],
    BMW: [
      // A trailing "A" marks the automatic gearbox, not another model.
      [/^(M?) ?(\d{3})(?:C|CS|T)?(L?[ie])/, '$1$2$3'],
      [/^M Roadster/, 'M Roadster'],
      [/^iX (\d)/, 'iX$1'],
    ],
    BYD: [[/^(Dolphin Mini|(?:Song|Yuan) P\w+|\w+ \d\b(?!\.))/i, '$1']],
    'Caoa Chery': [[/^(Tiggo|Arrizo) (\d[A-Z]?)\b(?!\.)/i, '$1 $2']],
    Chevrolet: [
      [/^Onix (?:Sed|Sd|Plus)/i, 'Onix Plus'],
      [/^(Joy Plus|Chevy 500)/i, '$1'],
      [/^S10 Blazer/i, 'Blazer'],
      [/^Cheynne/, 'Cheyenne'],
    ],
    Chrysler: [
      [/^300 ([CM])/, '300$1'],
      [/^Town/i, 'Town & Country'],
      [/^Le Baron/i, 'LeBaron'],
    ],
    Citroën: [
      [/^C4 PAL/i, 'C4 Pallas'],
      [/^((?:Grand )?(?:C\d|Xsara) (?:Picasso|Cactus|Lounge))/i, '$1'],
      [/^Aircross/i, 'Aircross'],
    ],
    Ferrari: [
      [/^F(458|599)/, '$1'],
      [/^12Cil/, '12Cilindri'],
    ],
    Fiat: [
      [/^Palio (?:Week|W\.)/i, 'Palio Weekend'],
      [/^Ducato/i, 'Ducato'],
      [/^Dobl/i, 'Doblò'],
    ],
    Ford: [[/^Ka\+/, 'Ka']],
    GAC: [[/^(Aion|Hyptec) (\w+)/i, '$1 $2']],
    GWM: [[/^(\w+ [A-Z]?\d+)\b(?!\.)/, '$1']],
    'Hitech Electric': [[/^e\.co/, 'e.co']],
    Hyundai: [
      [/^(Grand )?Santa F/i, '$1Santa Fe'],
      [/^i(\d0)/i, 'i$1'],
      [/^Cupê/, 'Coupe'],
    ],
    JAC: [
      [/^iEV ?(\w+)/, 'iEV$1'],
      [/^e-(J[\w.]+)/i, 'E-$1'],
    ],
    Lamborghini: [[/^Hurac/i, 'Huracán']],
    'Land Rover': [
      [/^Range[ .]R(?:over|\.) ?Evo/i, 'Range Rover Evoque'],
      [/^Range[ .]R(?:over|\.) ?Sp/i, 'Range Rover Sport'],
      [/^Range[ .]R(?:over|\.) ?Ve/i, 'Range Rover Velar'],
      [/^(?:New )?Range/i, 'Range Rover'],
      [/^Disc\S* Sp/i, 'Discovery Sport'],
      [/^(Discovery|Freelander)(\d)/i, '$1 $2'],
      [/^Disc/i, 'Discovery'],
      [/^Def/i, 'Defender'],
    ],
    Lexus: [[/^([A-Z]{2})[- ]?(\d{3}[a-z]?)/, '$1 $2']],
    'Mercedes-Benz': [
      [/^(EQ[A-Z])/, '$1'],
      [/^GT\b/, 'AMG GT'],
      [/^(\d+)-([A-Z]+)/, '$1 $2'],
      [/^(?:Classe )?([A-Z]{1,3})[- ]?(\d{2,3})/, '$1 $2'],
      [/^Sprin/i, 'Sprinter'],
    ],
    MINI: [
      [/^Cooper (?:Country|Cou\.)/i, 'Cooper Countryman'],
      [/^Cooper.* (Clubman|Paceman)/i, 'Cooper $1'],
      [/\bAceman/i, 'Aceman'],
    ],
    Mitsubishi: [
      [/^(Eclipse Cross|Pajero (?:TR4|Sport|Dakar|iO)|3000 GT)/i, '$1'],
      [/^Pajero.* Full/i, 'Pajero Full'],
      [/^Outlander Sp/i, 'Outlander Sport'],
      [/^L200 T(?:\.|ri)/i, 'L200 Triton'],
      [/^ASX/, 'ASX'],
    ],
    Porsche: [[/^Cayen/i, 'Cayenne']],
    Renault: [[/^Duster Oroch/i, 'Oroch']],
    Suzuki: [
      [/^(Jimny Sierra|Wagon R)/i, '$1'],
      [/S-Cross/i, 'S-Cross'],
    ],
    Toyota: [
      [/^((?:Corolla|Yaris) Cross|Corolla Fielder|Hilux SW4|Land Cruiser Prado)/i, '$1'],
      [/^Band/i, 'Bandeirante'],
    ],
    Troller: [[/^T-4/, 'T4']],
    Volkswagen: [
      [/^CrossFox/i, 'CrossFox'],
      [/^SpaceFox/i, 'SpaceFox'],
    ],
  },
  motorcycle: {
    BMW: [
      [/^R 1200 Nine/i, 'R nineT'],
      [/^([A-Z] \d+) ?([A-Z]{1,3})\b/, '$1 $2'],
      LETTERS_AND_NUMBER,
    ],
    BRP: [
      [/^can-am Defen/i, 'Can-Am Defender'],
      [/^can-am Maver/i, 'Can-Am Maverick'],
      [/^can-am Ou/i, 'Can-Am Outlander'],
      [/^can-am (\w+)/i, 'Can-Am $1'],
    ],
    Ducati: [
      [/^(\d+) Panigale/i, 'Panigale $1'],
      [/^XDiavel/i, 'XDiavel'],
      [/^(Diavel|Scrambler|Desert X|\w+ V4)/i, '$1'],
    ],
    'Harley-Davidson': [
      [/^(?:EG|FLHTCUI?) /, 'Electra Glide'],
      [/^(X[LR] \d+)/, '$1'],
      [/^(CVO|Dyna|Heritage|Softail|Sportster|V-Rod)/i, '$1'],
    ],
    Honda: [
      [/^C 100 (Biz|Dream)/i, '$1 100'],
      [/^NX(?:-4| 400i) Falcon/i, 'NX 400 Falcon'],
      [/^CB1300/, 'CB 1300'],
      [/^(CBR \d+) ?(RR|R|F)\b/, '$1$2'],
    ],
    Kawasaki: [
      [/^(?:Ninja )?ZX-(\d+)(?:\/.*\1)?(R?)/i, 'Ninja ZX-$1$2'],
      [/^Concours/i, 'Concours 14'],
      [/^Ninja H2/i, 'Ninja H2'],
      [/^Z[- ](\d+)/, 'Z$1'],
    ],
    Piaggio: [[/^Ber?verly/i, 'Beverly']],
    'Royal Enfield': [[/^(Continental GT|Interceptor)/i, '$1']],
    Suzuki: [[/^Bandit N-(\d+)/i, 'Bandit $1']],
    Triumph: [[/^(Bonneville|Rocket III)/i, '$1']],
    Yamaha: [
      [/^(XTZ? \d+Z?).* T[EÉ]N[EÉ]R/i, '$1 Ténéré'],
      [/^YZF R-?(\d+)/, 'YZF R$1'],
      [/^750 Virago/i, 'XV 750 Virago'],
    ],
  },
  truck: {
    Ford: [[/^F-4 Milha/i, 'F-4 Milha']],
    'Mercedes-Benz': [[/^(\d+)/, '$1']],
    Navistar: [[/^(International \d+)/i, '$1']],
    Neobus: [[/^T(?:\.|hunder)/i, 'Thunder']],
    Scania: [LETTERS_AND_NUMBER],
    Volkswagen: [
      [/\bConst/i, 'Constellation'],
      [/\bWork/i, 'Worker'],
      [/\b((?:e-)?Delivery)/i, '$1'],
    ],
    Volvo: [LETTERS_AND_NUMBER],
  },
};
