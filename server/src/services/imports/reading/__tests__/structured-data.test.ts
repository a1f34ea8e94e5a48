import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PAGE_URL, readMarkup } from './read-markup';

function buildAdFeed(fields = '') {
  return `<ADS><AD>${fields}<ID>77</ID><TITLE><![CDATA[citroën c3 1.6]]></TITLE>
    <CATEGORY>carro</CATEGORY><MAKE>citroën</MAKE><FABRIC_YEAR>2018</FABRIC_YEAR><YEAR>2019</YEAR>
    <MILEAGE>58000</MILEAGE><FUEL>flex</FUEL><PRICE>51900.00</PRICE><FIPE>001494-0</FIPE>
    <IMAGES><IMAGE_URL>https://cdn.example/a?w=1&amp;h=2</IMAGE_URL></IMAGES></AD></ADS>`;
}

function buildJsonLd(value) {
  return `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
}

describe('feeds', () => {
  it.each(['application/xml', 'text/html'])('reads a Revenda Mais feed served as %s', (type) => {
    expect(readMarkup(buildAdFeed(), type).vehicles).toMatchObject([
      {
        platformId: '77',
        titles: ['citroën c3 1.6'],
        type: 'car',
        modelYear: 2019,
        km: 58_000,
        fuel: 'flex',
        askingPriceCentavos: 5_190_000,
        fipeCode: '001494-0',
        photoUrls: ['https://cdn.example/a?w=1&h=2'],
      },
    ]);
  });

  it.each([
    ['0.00', 5_190_000],
    ['49900.00', 4_990_000],
  ])('takes the promotion price %s only when it is set', (price, expectedCentavos) => {
    const feed = buildAdFeed(`<PROMOTION_PRICE>${price}</PROMOTION_PRICE>`);
    expect(readMarkup(feed).vehicles[0].askingPriceCentavos).toBe(expectedCentavos);
  });

  it.each([
    ['<?xml version="1.0" encoding="ISO-8859-1"?>', 'application/xml'],
    ['', 'text/xml; charset=ISO-8859-1'],
  ])('decodes the encoding declared by %j or %j', (declaration, contentType) => {
    const { vehicles } = readMarkup(
      Buffer.from(declaration + buildAdFeed(), 'latin1'),
      contentType,
    );
    expect(vehicles[0].brand).toBe('citroën');
  });

  it('leaves miles, dollars and a WhatsApp link of a Meta catalogue empty', () => {
    const buildListing = (id, unit, price, url) => `<listing><vehicle_id>${id}</vehicle_id>
      <title>Ford Ranger</title><year>2021</year><body_style>TRUCK</body_style><url>${url}</url>
      <mileage><unit>${unit}</unit><value>30000</value></mileage><price>${price}</price></listing>`;
    const { vehicles } = readMarkup(`<listings><title>Loja Sul</title>
      ${buildListing('a', 'KM', '150000 BRL', 'https://loja.example/v/a')}
      ${buildListing('b', 'MI', '160000 BRL', 'https://wa.me/5511900000000')}
      ${buildListing('c', 'KM', '30000 USD', '')}</listings>`);
    expect(vehicles).toMatchObject([
      { type: null, km: 30_000, askingPriceCentavos: 15_000_000, url: 'https://loja.example/v/a' },
      { km: null, url: null },
      { askingPriceCentavos: null },
    ]);
  });
});

describe('JSON-LD', () => {
  const car = {
    '@type': 'Car',
    name: 'Renault Kwid Zen',
    vehicleModelDate: '2021',
    mileageFromOdometer: { value: 41000, unitCode: 'KMT' },
    description: '<p>Revisado &amp; polido</p>',
    image: { '@type': 'ImageObject', url: '/kwid.jpg' },
  };

  it.each([
    { ...car, offers: [{ price: '42900.00' }] },
    {
      '@graph': [
        {
          '@type': 'AutoDealer',
          name: 'Auto 2000',
          makesOffer: { price: 42900, itemOffered: car },
        },
      ],
    },
  ])('reads an offer on either side of its vehicle', (value) => {
    expect(readMarkup(buildJsonLd(value)).vehicles).toMatchObject([
      {
        titles: ['Renault Kwid Zen'],
        modelYear: 2021,
        km: 41_000,
        askingPriceCentavos: 4_290_000,
        description: 'Revisado & polido',
        photoUrls: ['https://loja.example/kwid.jpg'],
      },
    ]);
  });

  it('skips a sold vehicle', () => {
    const offers = { price: 42900, availability: 'https://schema.org/SoldOut' };
    expect(readMarkup(buildJsonLd({ ...car, offers })).vehicles).toEqual([]);
  });

  it.each([
    ['/v/1', 2],
    [PAGE_URL, 1],
  ])('with the URL %s beside two cards gives %d vehicles', (url, expectedCount) => {
    const cards = '<p>Ford Ka 2018 R$ 39.900</p><p>Fiat Uno 2012 R$ 21.000</p>';
    expect(readMarkup(buildJsonLd({ ...car, url }) + cards).vehicles).toHaveLength(expectedCount);
  });
});

describe('embedded JSON', () => {
  const record = {
    id: 9,
    marca: { nome: 'Honda' },
    modelo: 'Biz 125',
    ano_modelo: 2023,
    preco: 15900,
  };
  const json = JSON.stringify({ filters: [{ nome: 'Honda', ano: 2023 }], stock: [record] });

  it.each([
    json,
    `<script type="application/json">${json}</script>`,
    `<script>window.state = ${json}; render();</script>`,
    `<script>self.chunks.push([1, ${JSON.stringify(`5:${json}\n`)}])</script>`,
    `<script>const motos = [{ id: 9, marca: 'Honda', modelo: "Biz 125", ano: '22/23', preco: 'R$ 15.900', },]</script>`,
    `<script>syntax error</script><div data-page='${json}'></div>`,
  ])('is read from %s', (markup) => {
    expect(readMarkup(markup).vehicles).toMatchObject([
      {
        platformId: '9',
        titles: ['Honda Biz 125'],
        modelYear: 2023,
        askingPriceCentavos: 1_590_000,
      },
    ]);
  });

  it('gives storable fields for values of any type', () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom('a\0b', '\ud83d', 'x'.repeat(3000)),
    );
    const nameArbitrary = fc.constantFrom(
      'id',
      'versao',
      'marca',
      'km',
      'url',
      'fotos',
      'descricao',
      'offers',
    );
    fc.assert(
      fc.property(fc.dictionary(nameArbitrary, valueArbitrary), (fields) => {
        const [vehicle] = readMarkup(JSON.stringify({ ...record, ...fields })).vehicles;
        const texts = [...vehicle.titles, vehicle.brand, vehicle.description, vehicle.platformId];
        expect(texts.join()).not.toMatch(/[\0\p{Surrogate}]/u);
        expect(vehicle.description?.length ?? 0).toBeLessThanOrEqual(2000);
      }),
    );
  });
});
