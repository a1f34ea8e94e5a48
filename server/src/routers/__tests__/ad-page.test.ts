import { createHash, randomUUID } from 'node:crypto';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { createCompleteDraft, createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { load } from 'cheerio';
import { afterAll, expect, it } from 'vitest';

const fipeCode = '001494-0';
const testApp = await createSellingApp();
await importTestTable(testApp.context, '2026-10', [{}]);
const seller = await signInUser(testApp, {
  plan: 'annual',
  profile: { contactPhone: '11987654321' },
});
afterAll(() => testApp.close());

async function openPage(url: string) {
  const response = await testApp.guest.get(url);
  return { response, $: load(response.body.replaceAll('\u00a0', ' ')) };
}

it('shows the ad with Open Graph tags and a link into the app, but no phone or private field', async () => {
  const ad = await publishAd(seller, { fipeCode, plate: 'ABC1D23', purchaseCost: 71_234 });
  const { response, $ } = await openPage(ad.shareUrl);
  const readTag = (name: string) => $(`meta[property="og:${name}"]`).attr('content');
  expect(readTag('title')).toBe('Fiat Argo 2020 por R$ 90.000');
  expect(readTag('description')).toBe('10% abaixo da FIPE · 50.000 km · São Paulo, SP');
  expect(readTag('url')).toBe(ad.shareUrl);
  expect((await testApp.guest.get(readTag('image'))).statusCode).toBe(200);
  expect($('main').text()).toContain('Valor FIPE de outubro de 2026: R$ 100.000');
  expect($('a').attr('href')).toBe(`tabelou://ad/${ad.id}`);
  expect(response.body).not.toMatch(/ABC1D23|71\.234|987654321/);
  const styleHash = createHash('sha256').update($('style').text()).digest('base64');
  expect(response.headers['content-security-policy']).toContain(styleHash);
});

it.each([
  [{ fipeCode, askingPrice: 99_600 }, '.badge.near', 'Na FIPE'],
  [{ fipeCode, askingPrice: 105_500 }, '.badge.above', '6% acima da FIPE'],
  [{ fipeCode, askingPrice: 20_000 }, '.warning', 'Preço muito abaixo da FIPE'],
  [{ askingPrice: 20_000.5 }, '.price', 'R$ 20.000,50'],
  [{}, 'main', 'Valor FIPE indisponível'],
])('words the price of %j', async (fields, selector, expectedText) => {
  const { $ } = await openPage((await publishAd(seller, fields)).shareUrl);
  expect($(selector).text()).toContain(expectedText);
});

it('marks a sold ad', async () => {
  const ad = await publishAd(seller, { fipeCode });
  await seller.patch(`/vehicles/${ad.id}`, { status: 'sold', salePrice: 1 });
  expect((await openPage(ad.shareUrl)).$('.badge').text()).toBe('Vendido');
});

it("keeps the seller's markup as text", async () => {
  const markup = `"></title><b id='x'>&amp;`;
  const author = await signInUser(testApp, { profile: { storeName: markup } });
  const fields = {
    brand: markup,
    model: markup,
    version: markup,
    colour: markup,
    description: markup,
  };
  const { $ } = await openPage((await publishAd(author, fields)).shareUrl);
  expect($('b')).toHaveLength(0);
  expect($('.description').text()).toBe(markup);
  expect($('img').attr('alt')).toBe(`${markup} ${markup} 2020`);
  expect($('meta[property="og:title"]').attr('content')).toContain(markup);
});

it('answers a draft, an unknown id and a cut-off link with the same 404 page', async () => {
  for (const id of [(await createCompleteDraft(seller)).id, randomUUID(), '0b7e']) {
    const { response, $ } = await openPage(`/ads/${id}`);
    expect(response.statusCode).toBe(404);
    expect($('h1').text()).toBe('Anúncio indisponível');
  }
});
