import { expect } from 'vitest';
import { readPage } from '../read-page';

export const PAGE_URL = 'https://loja.example/estoque';

export function readMarkup(markup, contentType = 'text/html') {
  return readPage({ url: PAGE_URL, contentType, body: Buffer.from(markup) }, 2028);
}

/** Reads `content` as the first of two cards. */
export function readCard(content) {
  const { vehicles } = readMarkup(`<main>
    <div class="item"><img src="/1.jpg">${content}</div>
    <div class="item"><img src="/fit.jpg"><h3>Honda Fit 1.5</h3><p>2015</p><p>R$ 52.000</p></div>
  </main>`);
  expect(vehicles).toHaveLength(2);
  return vehicles[0];
}
