import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readCard, readMarkup } from './read-markup';

const HEADING = '<h3>Fiat Argo Drive 1.0</h3>';

describe('price', () => {
  it.each([
    '<p>R$ 64.900,00</p>',
    '<p><small>R$</small><b>64</b><sup>.900,00</sup></p>',
    '<div>R$</div><div>64.900</div>',
    '<p>R$&nbsp;64900</p>',
    '<p>R$ 64,9 mil</p>',
    '<p>64.900,00</p>',
    '<p><del>R$ 69.900</del> R$ 64.900</p>',
    '<p><span style="text-decoration: line-through">R$ 69.900</span> R$ 64.900</p>',
    '<p class="old-price">R$ 69.900</p><p>R$ 64.900</p>',
    '<p>De R$ 69.900 por R$ 64.900</p>',
    '<p>Baixou de R$ 69.900 por apenas R$ 64.900</p>',
    '<p>De: R$ 69.900</p><p>R$ 64.900</p>',
    '<p>24x de R$ 3.150,00</p><p>R$ 64.900</p>',
    '<p>R$ 64.900 ou 12x R$ 6.100</p>',
    '<p>R$ 64.900 ou 10x sem juros de R$ 6.490</p>',
    '<p>R$ 2.300/mês</p><p>R$ 64.900</p>',
    '<p>Entrada de R$ 20.000 + parcelas de R$ 2.100</p><p>R$ 64.900</p>',
    '<p>Leve com entrada de <b>R$ 20.000</b></p><p>R$ 64.900</p>',
    '<p>R$ 20.000 de entrada</p><p>R$ 64.900</p>',
    '<p>Financiamos em até 60x R$ 64.900</p>',
    '<p>Tabela FIPE: R$ 70.120</p><p>R$ 64.900</p>',
    '<p>FIPE (out/2026): R$ 70.120</p><p>R$ 64.900</p>',
    '<dl><dt>Valor FIPE</dt><dd>R$ 70.120</dd><dt>Preço</dt><dd>R$ 64.900</dd></dl>',
    '<div><b>R$ 70.120</b><i>Valor FIPE</i></div><div><b>R$ 64.900</b><i>Nosso preço</i></div>',
    '<p>R$ 5.000 abaixo da FIPE</p><p>R$ 64.900</p>',
    '<p><span>Abaixo da FIPE</span><b>R$ 64.900</b></p>',
    '<p>Sem entrada</p><p>R$ 64.900</p>',
    '<p>Aceitamos seu usado como entrada</p><p>R$ 64.900</p>',
  ])('is R$ 64.900 in %s', (markup) => {
    expect(readCard(`${HEADING}<p>2020</p>${markup}`).askingPriceCentavos).toBe(6_490_000);
  });

  it.each([
    '',
    '<p>Consulte</p>',
    '<p>R$ 0,00</p>',
    '<p>48x de R$ 2.190</p>',
    '<p>FIPE R$ 70.120</p>',
    '<p>Na tabela FIPE vale R$ 70.120</p>',
    '<p>Entrada a partir de R$ 15.000</p>',
    '<p>R$ 15.000 + 48x de R$ 1.500</p>',
    '<p>R$ 69.900</p><p>R$ 64.900</p>',
    '<p>R$ 64.900</p><p>Versão automática por R$ 69.900</p>',
    '<p>Diária: R$ 200<br>Mês: R$ 3.000</p>',
  ])('is empty in %j', (markup) => {
    expect(readCard(`${HEADING}<p>2020</p>${markup}`).askingPriceCentavos).toBeNull();
  });
});

it.each([
  [`${HEADING}<p>2019/2020</p>`, 2020],
  [`${HEADING}<p>Ano: 19/20</p>`, 2020],
  [`${HEADING}<span>2019</span>/<span>2020</span>`, 2020],
  [`${HEADING}<p>Ano de fabricação: 2019</p><p>Ano modelo: 2020</p>`, 2020],
  [`${HEADING}<p>IPVA 2026 pago</p><p>Flex, 2020, completo</p>`, 2020],
  ['<h3>Argo 1.0 19/20</h3>', 2020],
  ['<h3>Peugeot 2008 Griffe 1.6</h3><p>Flex, 2020</p>', 2020],
  ['<h3>Peugeot 2008 Griffe 1.6</h3>', null],
  [`${HEADING}<p>IPVA 2026 pago</p>`, null],
  [`${HEADING}<p>Anunciado em 10/11/2025</p>`, null],
  [`${HEADING}<p>Ligue (11) 3000-2019</p>`, null],
])('reads the model year of %s as %s', (markup, expectedYear) => {
  expect(readCard(`${markup}<p>R$ 64.900</p>`).modelYear).toBe(expectedYear);
});

it.each([
  ['<p>45.300 km</p>', 45_300],
  ['<p>45 mil km rodados</p>', 45_000],
  ['<p>Ano 2020 KM 45300</p>', 45_300],
  ['<p>45.300 km 2020</p>', 45_300],
  ['<p>Km 45.300/Cor Prata</p>', 45_300],
  ['<p>Quilometragem 45.300</p>', 45_300],
  ['<li>2020</li><li><b>Km</b><br>45.300</li>', 45_300],
  ['<span>45.300</span><span>km</span><span>2020</span>', 45_300],
  ['<p>0km</p>', 0],
  ['<p>Faz 14 km/l</p><p>Garantia de 3.000 km</p>', null],
  ['<p>Km: não informada</p>', null],
])('reads the distance in %s as %s', (markup, expectedKm) => {
  expect(readCard(`${HEADING}${markup}<p>R$ 64.900</p>`).km).toBe(expectedKm);
});

it('does not take equipment for the fuel or the colour', () => {
  const card = readCard(
    '<h3>Gol 1.0 trio elétrico</h3><li>Vidros elétricos</li><li>Couro preto</li><p>R$ 30.000</p>',
  );
  expect(card).toMatchObject({ fuel: null, colour: null });
});

it.each([
  '<h3>🚗 Fiat Argo Drive 1.0 2019/2020</h3>',
  '<span>Oferta</span><h3>Fiat</h3><h4>Argo</h4><p>Drive 1.0</p>',
  '<h3>Fiat Argo</h3><p>Argo Drive 1.0</p>',
  '<p>Marca: Fiat<br>Modelo: Argo Drive 1.0</p>',
  '<p>Fiat</p><h3>Argo Drive 1.0</h3>',
])('joins the title in %s', (markup) => {
  expect(readCard(`${markup}<p>R$ 64.900</p>`).titles).toContain('Fiat Argo Drive 1.0');
});

it('reads lazy photos and skips logos', () => {
  const card = readCard(`${HEADING}<p>R$ 64.900</p>
    <img src="data:image/gif;base64,R0lG" data-src="http://cdn.example/2.jpg">
    <img src="/img/logo-fiat.png"><img src="/pixel.png" width="1">`);
  expect(card.photoUrls).toEqual(['https://loja.example/1.jpg', 'https://cdn.example/2.jpg']);
});

it('skips price filters, sold vehicles and the copies that a carousel makes', () => {
  const card = `<li><a href="/v/1?utm_source=home">${HEADING}</a>2020 <b>R$ 64.900</b></li>`;
  const { vehicles } = readMarkup(`
    <aside><img src="/loja.jpg"><p>Até R$ 50.000</p><p>Acima de R$ 50.000</p></aside>
    <ul>${card}${card}<li><b>Vendido</b><h3>Ford Ka</h3>2018 <b>R$ 39.900</b></li></ul>`);
  expect(vehicles).toMatchObject([{ askingPriceCentavos: 6_490_000 }]);
});

it('keeps vehicles that share one link apart', () => {
  const { vehicles } = readMarkup(`
    <div><a href="/contato"><h3>Ford Ka 2018</h3></a>R$ 39.900</div>
    <div><a href="/contato"><h3>Fiat Uno 2018</h3></a>R$ 35.900</div>`);
  expect(vehicles).toMatchObject([{ url: null }, { url: null }]);
});

it('reads a page without prices', () => {
  const { vehicles } = readMarkup(`
    <div><h3>Ford Ka</h3><p>2018</p><p>61.000 km</p></div>
    <div><h3>Fiat Uno</h3><p>2012</p><p>140.000 km</p></div>`);
  expect(vehicles).toMatchObject([{ km: 61_000 }, { km: 140_000, askingPriceCentavos: null }]);
});

it('reads a detail page without its suggestions', () => {
  const { vehicles } = readMarkup(`<title>Jeep Renegade Sport 1.8 | Loja Sul</title>
    <header><h1>Loja Sul</h1><p>Desde 1998</p></header>
    <div><a href="/g/1.jpg"><img src="/t/1.jpg"></a><a href="/g/2.jpg"><img src="/t/2.jpg"></a></div>
    <h2>Jeep Renegade Sport 1.8</h2>
    <table><tr><th>Ano<td>2018/2019<tr><th>Portas<td>4<tr><th>Km<td>72.000<tr><th>Cor<td>Cinza</table>
    <aside><h3>Fale com um vendedor</h3><b>R$ 71.500</b></aside>
    <h2>Veja também</h2>
    <div><a href="/v/2"><img src="/t/3.jpg"><h3>Ford Ka</h3>2018 · 61.000 km · R$ 39.900</a></div>`);
  expect(vehicles).toMatchObject([
    {
      modelYear: 2019,
      km: 72_000,
      colour: 'Cinza',
      askingPriceCentavos: 7_150_000,
      photoUrls: ['https://loja.example/g/1.jpg', 'https://loja.example/g/2.jpg'],
    },
  ]);
  expect(vehicles[0].titles[0]).toBe('Jeep Renegade Sport 1.8');
});

it('reads one vehicle from a detail page that states it twice', () => {
  const { vehicles } = readMarkup(`<main>
    <div><p>Quilometragem</p><p>66.044 km</p></div>
    <p>Ford Ka SE<br>Ano: 2019<br>Apenas 66.000 km<br>R$ 45.900,00</p>
    <aside><h1>Ford Ka SE 2019</h1><b>R$ 45.900</b></aside></main>`);
  expect(vehicles).toMatchObject([{ modelYear: 2019, km: 66_044, askingPriceCentavos: 4_590_000 }]);
});

it("takes no field from a detail page's menu or signature", () => {
  const { vehicles } = readMarkup(`<div><a href="/novos">0km</a><a href="/diesel">Diesel</a></div>
    <div><img src="/1.jpg"><h1>Ford Ka SE</h1><b>R$ 45.900</b></div><div>Loja Sul 2025</div>`);
  expect(vehicles).toMatchObject([{ modelYear: null, km: null, fuel: null }]);
});

it('reads the same stock from any layout and order of fields', () => {
  const vehicleArbitrary = fc.record({
    modelYear: fc.integer({ min: 1970, max: 2027 }),
    km: fc.integer({ min: 0, max: 900_000 }),
    price: fc.integer({ min: 3000, max: 2_000_000 }),
  });
  const layoutArbitrary = fc.constantFrom(
    ['div', 'div', 'p'],
    ['ul', 'li', 'span'],
    ['table', 'tr', 'td'],
    ['section', 'article', 'div'],
  );
  fc.assert(
    fc.property(
      fc.array(vehicleArbitrary, { minLength: 1, maxLength: 6 }),
      layoutArbitrary,
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (stock, [listTag, cardTag, fieldTag], fieldOrder) => {
        const cards = stock.map(({ modelYear, km, price }, index) => {
          const fields = [
            `<a href="/v/${index}">Fiat Toro Volcano</a>`,
            modelYear,
            `${km.toLocaleString('pt-BR')} km`,
            `R$ ${price.toLocaleString('pt-BR')}`,
          ].map((field) => `<${fieldTag}>${field}</${fieldTag}>`);
          return `<${cardTag}>${fieldOrder.map((fieldIndex) => fields[fieldIndex]).join('')}</${cardTag}>`;
        });
        expect(readMarkup(`<${listTag}>${cards.join('')}</${listTag}>`).vehicles).toMatchObject(
          stock.map(({ modelYear, km, price }, index) => ({
            modelYear,
            km,
            askingPriceCentavos: price * 100,
            url: `https://loja.example/v/${index}`,
          })),
        );
      },
    ),
  );
});
