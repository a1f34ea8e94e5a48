import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createAccount, createVehicle, openAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  chooseCity,
  expectText,
  getButton,
  getField,
  getHeading,
  openTab,
  pressButton,
} from './support/screen-actions';

const CAMPINAS_CITY_ID = 3509502;
const CURITIBA_CITY_ID = 4106902;
const TYPED_VERSION = { fipeCode: null, brand: 'Gurgel', model: 'BR-800' };

test('check 1: a guest sees Search, and the heart opens Sign-in', async ({ page, stack }) => {
  await page.goto('/');
  await expectText(page, 'No ads yet');
  await createVehicle(await createAccount(stack));
  await page.reload();
  await pressButton(page, 'Save to favorites');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
});

test('check 3: 90,000 against 100,000 is a green "10% below FIPE"', async ({ page, stack }) => {
  await createVehicle(await createAccount(stack), { plate: 'ABC1D23', purchaseCost: 71_234 });
  await page.goto('/');
  const badge = page.getByRole('img', { name: /^10% below FIPE\. FIPE value R\$100,000/ });
  await expect(badge).toHaveCSS('background-color', 'rgb(213, 245, 223)');
  await expect(badge.getByText('10% below FIPE')).toHaveCSS('color', 'rgb(20, 100, 47)');

  await badge.click();
  await expect(page.getByRole('img', { name: 'Price against FIPE: 10% below FIPE' })).toBeVisible();
  await expectText(page, '−R$10,000 (−10%)');
  await expectText(page, /^025300-\d$/);
  await expect(page.locator('body')).not.toContainText(/ABC1D23|71,234/);
});

test('check 4: a favorite that was sold is greyed with its status', async ({ page, stack }) => {
  const [seller, buyer] = [
    await createAccount(stack),
    await createAccount(stack, { role: 'buyer' }),
  ];
  const vehicle = await createVehicle(seller);
  await openAs(page, buyer);
  await pressButton(page, 'Save to favorites');
  await expect.poll(() => buyer.api.get('/favorites/ids')).toEqual({ vehicleIds: [vehicle.id] });

  await openAs(page, seller, '/inventory');
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Mark as sold');
  await getField(page, 'Sale price (R$)').fill('88.000');
  await pressButton(page, 'Mark as sold');
  await expectText(page, 'Sale recorded');

  await openAs(page, buyer, '/favorites');
  const card = page.getByRole('article');
  await expect(card.getByRole('img', { name: 'Sold' })).toBeVisible();
  await expect(card.getByText('Renault Captur')).toHaveCSS('color', 'rgb(82, 96, 119)');

  await seller.api.delete('/me');
  await openTab(page, 'Profile');
  await openTab(page, 'Favorites');
  await expect(card.getByRole('img', { name: 'Removed' })).toBeVisible();
});

test('check 10: offline, Search shows the cached results with a banner', async ({
  page,
  context,
  stack,
}) => {
  await createVehicle(await createAccount(stack));
  await page.goto('/');
  await expectText(page, 'Renault Captur');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Cars' }).click();
  await expectText(page, 'You are offline. Showing saved results.');
  await expectText(page, '10% below FIPE');

  // An installed app starts without a network, so only the API is cut off for the restart.
  await context.setOffline(false);
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expectText(page, 'You are offline. Showing saved results.');
  await expectText(page, '10% below FIPE');

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('You are offline')).toBeHidden();
});

test('a server error shows a message, and Retry recovers', async ({ page, stack }) => {
  await page.route(`${stack.apiUrl}/vehicles*`, (route) =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.goto('/');
  await expectText(page, 'Could not load');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expectText(page, 'No ads yet');
});

test('text, filters, radius and sort narrow and order the results', async ({
  page,
  context,
  stack,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -23.55, longitude: -46.63 });
  const seller = await createAccount(stack);
  await createVehicle(seller, { askingPrice: 20_000, cityId: CURITIBA_CITY_ID, ...TYPED_VERSION });
  await createVehicle(seller, { askingPrice: 90_000 });
  await createVehicle(seller, { askingPrice: 110_000, cityId: CAMPINAS_CITY_ID });
  // The list recycles its cards, so their order on screen is not their order in the document.
  const expectPrices = (prices) =>
    expect
      .poll(() =>
        page
          .getByRole('article')
          .evaluateAll((cards) =>
            cards
              .sort(
                (first, second) =>
                  first.getBoundingClientRect().top - second.getBoundingClientRect().top,
              )
              .map((card) => Number(/R\$(\d+)/.exec(card.innerText)[1])),
          ),
      )
      .toEqual(prices);

  await page.goto('/');
  await expectPrices([110, 90, 20]);
  await expectText(page, 'Reference value unavailable');
  await pressButton(page, 'Newest');
  await pressButton(page, 'Best deal');
  await expectPrices([90, 110, 20]);
  await page.getByRole('searchbox').fill('2020 kaptur RENAULT');
  await expectPrices([90, 110]);
  await page.getByRole('checkbox', { name: 'Below FIPE only' }).click();
  await expectPrices([90]);
  await page.getByRole('radio', { name: 'Trucks' }).click();
  await expectText(page, 'No vehicles match these filters');
  await pressButton(page, 'Clear filters');
  await expectPrices([90, 110, 20]);

  await pressButton(page, 'Filters');
  await pressButton(page, 'Use my location');
  await page.getByRole('checkbox', { name: /^100/ }).click();
  await pressButton(page, 'Show results');
  await expectPrices([90, 110]);

  await pressButton(page, 'Filters (2)');
  await pressButton(page, 'Brand: Any');
  await page.getByRole('searchbox').fill('renault');
  await pressButton(page, 'Renault');
  await getField(page, 'Price from (R$)').fill('100 mil');
  await getField(page, 'Price to (R$)').fill('50.000');
  await pressButton(page, 'Show results');
  await expectText(page, 'Too low');
  await getField(page, 'Price to (R$)').fill('');
  await pressButton(page, 'Show results');
  await expectPrices([110]);
});

test('radius is disabled when location is denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await pressButton(page, 'Filters');
  await chooseCity(page, 'curit', 'Curitiba/PR');
  await expectText(page, 'Radius is off because location access is denied.');
  await expect(page.getByRole('checkbox', { name: /^100/ })).toBeDisabled();
});

test('scrolling loads every page, Back keeps the position, and a new search resets it', async ({
  page,
  stack,
}) => {
  const { user } = await createAccount(stack);
  const fieldSets = Array.from({ length: 45 }, (_, index) => ({
    version: `Version ${index}`,
    publishedAt: new Date(Date.now() - index * 1000),
  }));
  await insertVehicles(stack.context, user.id, fieldSets);
  await page.goto('/');
  await page.getByText('Version 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Version 44')).toBeVisible({ timeout: 300 });
  }).toPass();

  await page.getByText('Version 44').click();
  await expect(getHeading(page, 'Fiat Argo')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Version 44')).toBeInViewport();

  await page.getByRole('searchbox').fill('argo');
  await expect(page.getByText('Version 0')).toBeInViewport();
});

test('Contact opens WhatsApp, and Share gives a public page', async ({ page, context, stack }) => {
  const description = '<img src=x onerror=alert(1)> Único dono';
  const vehicle = await createVehicle(await createAccount(stack), {
    askingPrice: 60_000,
    description,
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // A 204 answer leaves the page where it is, and the request never leaves the browser.
  await page.route('https://wa.me/**', (route) => route.fulfill({ status: 204 }));
  await page.goto(`/ad/${vehicle.id}`);
  await expect(page.getByRole('alert')).toContainText('a down payment, a typing error or a scam');

  await pressButton(page, 'Contact');
  await expect(getButton(page, 'Call (11) 90000-0001')).toBeVisible();
  const whatsAppRequest = page.waitForRequest('https://wa.me/**');
  await pressButton(page, /^WhatsApp/);
  expect((await whatsAppRequest).url()).toMatch(
    /^https:\/\/wa\.me\/5511900000001\?text=.*Renault%20Captur/,
  );

  await pressButton(page, 'Share');
  await expectText(page, 'Copied to the clipboard');
  await page.goto((await page.evaluate(() => navigator.clipboard.readText())).split('\n')[1]);
  await expectText(page, description);
  await expect(page.locator('body')).toContainText('40% abaixo da FIPE');
});
