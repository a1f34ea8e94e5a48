import { isValidFipeCode, normalizeText, parseFuel, parseVehicleType } from '@tabelou/contract';
import { load } from 'cheerio';
import type { ListedVehicle } from '../listed-vehicle';
import { resolveUrl } from '../page-urls';
import type { PageContext } from './page-context';
import { IMAGE_FILE_PATTERN } from './photos';
import { parsePrice } from './prices';
import { findFuel, findModelYear, parseKm, parseYear } from './text-fields';

/** Property names in feeds, schema.org and sites' own JSON, without case or punctuation, best first. */
const FIELD_NAMES = {
  id: 'vehicleid idveiculo id sku codigo',
  title: 'title titulo name nome',
  url: 'url link permalink href',
  type: 'vehicletype tipoveiculo tipo category categoria type',
  brand: 'make marca brand manufacturer fabricante',
  model: 'basemodel model modelo',
  version: 'version versao trim vehicleconfiguration',
  fipeCode: 'fipecode codigofipe codfipe fipe',
  modelYear: 'anomodelo modelyear yearmodel vehiclemodeldate modeldate anomod year ano',
  km: 'mileagefromodometer mileage km quilometragem kilometragem odometer',
  colour: 'color colour cor exteriorcolor',
  fuel: 'fueltype fuel combustivel',
  price:
    'promotionprice saleprice precopromocional valorpromocional precovenda valorvenda price preco valor',
  description: 'description descricao observacoes',
  photos:
    'images imagens fotos photos gallery galeria image imagem foto img imageurl imagelink thumbnail',
  availability: 'availability status situacao',
  isSold: 'sold vendido',
  currency: 'pricecurrency currency',
  unit: 'unit unitcode unittext',
  scalar: 'value valor name nome descricao label rendered',
  imageLink: 'url contenturl src imageurl image foto original large',
  part: 'offers pricespecification itemoffered vehicleengine vehicle veiculo specification prices attributes',
};
const VEHICLE_TYPE_PATTERN = /\b(Car|Vehicle|Motorcycle)\b/;
/** A pair of years, or a year as the path segment before the ad's id. */
const URL_YEARS_PATTERN = /\b\d{4}-\d{4}\b|(?<=(?<!peugeot)\/)(19|20)\d\d(?=\/\d{5})/i;
const MESSAGING_URL_PATTERN = /^https:\/\/(\w+\.)?(wa\.me|whatsapp\.com)\//;

type Fields = Map<string, unknown>;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listValues(fields: Fields, name: keyof typeof FIELD_NAMES): unknown[] {
  return FIELD_NAMES[name].split(' ').flatMap((key) => (fields.has(key) ? [fields.get(key)] : []));
}

/** Includes the properties of the parts that a record is split into, such as its single offer. */
function getFields(record: Record<string, unknown>): Fields {
  const fields: Fields = new Map(
    Object.entries(record).map(([key, value]) => [
      normalizeText(key).replace(/^\w+:|[ _-]/g, ''),
      value,
    ]),
  );
  const partFields = listValues(fields, 'part')
    .map((part) => (Array.isArray(part) && part.length === 1 ? part[0] : part))
    .filter(isObject)
    .flatMap((part) => [...getFields(part)].filter(([key]) => key !== 'id'));
  return new Map([...partFields, ...fields]);
}

function toText(value: unknown): string {
  if (Array.isArray(value)) return toText(value[0]);
  if (isObject(value)) return toText(listValues(getFields(value), 'scalar'));
  return String(value ?? '').trim();
}

function listImageLinks(value: unknown): string[] {
  if (Array.isArray(value)) return value.flatMap(listImageLinks);
  if (isObject(value)) return listImageLinks(listValues(getFields(value), 'imageLink')[0]);
  const isLink =
    typeof value === 'string' && (value.includes('/') || IMAGE_FILE_PATTERN.test(value));
  return isLink ? [value] : [];
}

function removeMarkup(text: string): string {
  return /[<&]/.test(text)
    ? load(text.replace(/<(br|\/p|\/li)\b[^>]*>/gi, '\n'))
        .text()
        .trim()
    : text;
}

/** Feeds drop a code's hyphen and leading zeros; the check digit confirms the result. */
function parseFipeCode(text: string): string | null {
  const fipeCode = text.replace(/^(0\d{5})(\d)$/, '$1-$2').padStart(8, '0');
  return isValidFipeCode(fipeCode) ? fipeCode : null;
}

function readFields(fields: Fields, page: PageContext): ListedVehicle {
  function parseField<Value>(
    name: keyof typeof FIELD_NAMES,
    parseValue: (text: string) => Value | null,
  ): Value | null {
    const texts = listValues(fields, name).map(toText).filter(Boolean);
    return texts.map((text) => parseValue(text)).find((value) => value !== null) ?? null;
  }

  const [brand = null, model = null, version = null] = (['brand', 'model', 'version'] as const).map(
    (name) => parseField(name, removeMarkup),
  );
  const title =
    parseField('title', removeMarkup) ??
    (model ? [brand, model, version].filter(Boolean).join(' ') : '');
  const url = parseField('url', (link) => resolveUrl(link, page.baseUrl));
  const yearsInUrl = URL_YEARS_PATTERN.exec(url ?? '')?.[0] ?? '';
  const isInMiles = listValues(fields, 'km')
    .flat()
    .some((km) => isObject(km) && /^s?mi/i.test(toText(listValues(getFields(km), 'unit'))));
  const isInReais = parseField('currency', (currency) => /^(BRL|R\$)$/i.test(currency)) ?? true;
  const photoLinks = listValues(fields, 'photos')
    .map(listImageLinks)
    .find((links) => links.length > 0);
  return {
    titles: title ? [title] : [],
    platformId: parseField('id', String),
    url: url && !MESSAGING_URL_PATTERN.test(url) ? url : null,
    type: parseField('type', parseVehicleType),
    brand,
    model,
    version,
    fipeCode: parseField('fipeCode', parseFipeCode),
    modelYear:
      parseField('modelYear', (date) =>
        parseYear(date.replace(/-\d\d-\d\d.*/, ''), page.maxModelYear),
      ) ??
      findModelYear(title, title, page.maxModelYear) ??
      parseYear(yearsInUrl, page.maxModelYear),
    km: isInMiles ? null : parseField('km', parseKm),
    colour: parseField('colour', (colour) => (/^[\p{L} ]+$/u.test(colour) ? colour : null)),
    fuel: parseField('fuel', parseFuel) ?? findFuel('', title),
    askingPriceCentavos: isInReais ? parseField('price', parsePrice) : null,
    description: parseField('description', removeMarkup),
    photoUrls: [...new Set(photoLinks?.flatMap((link) => resolveUrl(link, page.baseUrl) ?? []))],
  };
}

function isSold(fields: Fields): boolean {
  return (
    /sold|out.?of.?stock|not.?available|vendid/i.test(toText(listValues(fields, 'availability'))) ||
    /^(true|1|sim)$/i.test(toText(listValues(fields, 'isSold')))
  );
}

/** Finds the objects that describe a vehicle, at any depth of a parsed feed or JSON value. */
export function readRecords(value: unknown, page: PageContext): ListedVehicle[] {
  if (Array.isArray(value)) return value.flatMap((item) => readRecords(item, page));
  if (!isObject(value)) return [];
  const children = Object.values(value);
  if (children.length < 2) return readRecords(children, page);

  const fields = getFields(value);
  const vehicle = readFields(fields, page);
  const facts = [vehicle.modelYear, vehicle.km, vehicle.askingPriceCentavos];
  const requiredFactCount = VEHICLE_TYPE_PATTERN.test(String(value['@type'])) ? 1 : 2;
  if (
    vehicle.titles.length === 0 ||
    facts.filter((fact) => fact !== null).length < requiredFactCount
  ) {
    return readRecords(children, page);
  }
  return isSold(fields) ? [] : [vehicle];
}
