import { createAccount, createVehicle, listVehicles, openAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  addPhotos,
  chooseCity,
  expectText,
  fillNewVehicle,
  getButton,
  getField,
  getHeading,
  openAddMenuItem,
  pressButton,
} from './support/screen-actions';

async function fetchOnlyVehicle(seller) {
  const vehicles = await listVehicles(seller);
  expect(vehicles).toHaveLength(1);
  return seller.api.get(`/vehicles/${vehicles[0].id}`);
}

test("check 2: a published car appears in a second account's search", async ({ page, stack }) => {
  const seller = await createAccount(stack, { contactPhone: null });
  await openAs(page, seller, '/inventory');
  await fillNewVehicle(page);
  await expectText(page, 'Up to R$95,500 earns the green badge.');
  await pressButton(page, 'Publish');
  await getField(page, 'Contact phone').fill('11 90000-0002');
  await pressButton(page, 'Continue');
  await expectText(page, '1 of 3 active ads');

  await openAs(page, await createAccount(stack, { role: 'buyer' }));
  await expect(page.getByRole('article')).toContainText(/Renault Captur.*45,000.km.*R\$90,000/);
});

test('check 5: a 4th ad opens Plans and stays a draft until a plan is bought', async ({
  page,
  stack,
}) => {
  const seller = await createAccount(stack);
  for (const askingPrice of [99_000, 100_000, 101_000])
    await createVehicle(seller, { askingPrice });
  await openAs(page, seller, '/inventory');
  await fillNewVehicle(page);
  await pressButton(page, 'Publish');
  await expect(getHeading(page, 'Plans')).toBeVisible();
  expect((await seller.api.get('/me/vehicles')).statusCounts).toMatchObject({
    active: 3,
    draft: 1,
  });

  await pressButton(page, 'Buy monthly plan');
  await pressButton(page, 'Fail the purchase');
  await expectText(page, 'The purchase was not completed. Try again.');
  await pressButton(page, 'Buy monthly plan');
  await pressButton(page, 'Complete the purchase');
  await expectText(page, 'Your plan is active');
  await pressButton(page, 'Back');
  await pressButton(page, 'Publish');
  await expectText(page, '4 of 300 active ads');
});

test('check 10: offline Publish saves a draft that survives a restart and syncs once', async ({
  page,
  context,
  stack,
}) => {
  const seller = await createAccount(stack);
  await openAs(page, seller, '/inventory');
  await fillNewVehicle(page);
  await context.setOffline(true);
  await pressButton(page, 'Publish');
  await expectText(page, 'No connection, saved as draft');

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await page.reload();
  await expectText(page, 'Waiting for connection');
  expect(await listVehicles(seller)).toEqual([]);

  await page.unrouteAll();
  await expect(page.getByText('Waiting for connection')).toBeHidden({ timeout: 40_000 });
  expect(await fetchOnlyVehicle(seller)).toMatchObject({
    status: 'draft',
    askingPrice: 90_000,
    photos: [{ order: 0 }],
  });
});

test('check 11: with location denied, the city is typed and saving works', async ({
  page,
  context,
  stack,
}) => {
  await context.grantPermissions([]);
  const seller = await createAccount(stack);
  await openAs(page, seller, '/inventory');
  await openAddMenuItem(page, 'New vehicle');
  await pressButton(page, 'Use my location');
  await expectText(page, 'Location access is denied. Choose the city by name.');
  await chooseCity(page, 'ribeirao pr', 'Ribeirão Preto/SP');
  await pressButton(page, 'Save draft');
  await expectText(page, 'Draft saved');
  expect(await fetchOnlyVehicle(seller)).toMatchObject({ status: 'draft', city: 'Ribeirão Preto' });
});

test('an upload whose answers are lost is retried 3 times and stores one photo', async ({
  page,
  stack,
}) => {
  const seller = await createAccount(stack);
  await openAs(page, seller, '/inventory');
  await fillNewVehicle(page);
  let uploadCount = 0;
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') return session.send('Fetch.continueRequest', { requestId });
    uploadCount += 1;
    return session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*photoId=*', requestStage: 'Response' }],
  });
  await pressButton(page, 'Publish');
  await expectText(page, 'No connection, saved as draft');
  expect(uploadCount).toBe(4);

  // The later sync sends only photos, so it keeps a price that changed in the meantime.
  await seller.api.patch(`/vehicles/${(await fetchOnlyVehicle(seller)).id}`, {
    askingPrice: 88_000,
  });
  await session.send('Fetch.disable');
  await expect(page.getByText('Waiting for connection')).toBeHidden({ timeout: 40_000 });
  expect((await fetchOnlyVehicle(seller)).askingPrice).toBe(88_000);
  expect(await fetchOnlyVehicle(seller)).toMatchObject({ status: 'draft', photos: [{ order: 0 }] });
});

test('the editor names what is missing and asks before discarding', async ({ page, stack }) => {
  const seller = await createAccount(stack);
  await openAs(page, seller, '/inventory');
  await openAddMenuItem(page, 'New vehicle');
  await getField(page, 'Plate').fill('AB12');
  await pressButton(page, 'Publish');
  await expectText(page, 'Check this value');
  await getField(page, 'Plate').fill('abc-1d23');
  await pressButton(page, 'Publish');
  await expectText(page, 'Add at least one photo');
  await expect(page.getByRole('alert').filter({ hasText: 'Required' })).toHaveCount(5);

  await pressButton(page, 'Back');
  await pressButton(page, 'Cancel');
  await expect(getField(page, 'Plate')).toHaveValue('abc-1d23');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(getHeading(page, 'My inventory')).toBeVisible();
  expect(await listVehicles(seller)).toEqual([]);
});

test("an active ad's photos are replaced and reordered, and an outlier is confirmed", async ({
  page,
  stack,
}) => {
  const seller = await createAccount(stack);
  const { id } = await createVehicle(seller);
  const uploadedIds = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'POST' &&
      uploadedIds.push(new URL(request.url()).searchParams.get('photoId')),
  );
  await openAs(page, seller, `/vehicle/${id}`);
  await addPhotos(page, ['red', 'green']);
  await pressButton(page, 'Photo 1 of 3');
  await pressButton(page, 'Remove photo');
  await getField(page, 'Asking price (R$)').fill('30.000');
  await pressButton(page, 'Save');
  await pressButton(page, 'The price is right');
  await expectText(page, 'Saved');

  await page.goto(`/vehicle/${id}`);
  await pressButton(page, 'Photo 2 of 2');
  await pressButton(page, 'Make it the cover');
  await pressButton(page, 'Use R$95,500');
  await pressButton(page, 'Save');
  await expectText(page, 'Saved');
  expect(await fetchOnlyVehicle(seller)).toMatchObject({
    status: 'active',
    askingPrice: 95_500,
    photos: [{ id: uploadedIds[1] }, { id: uploadedIds[0] }],
  });
});

test('bulk actions preview a price change and report each failure', async ({ page, stack }) => {
  const seller = await createAccount(stack);
  await createVehicle(seller, { status: 'draft', askingPrice: 120_000 });
  await seller.api.post('/vehicles', {
    type: 'car',
    brand: 'Gurgel',
    model: 'BR-800',
    modelYear: 1990,
    km: 1,
    askingPrice: 20_000,
  });
  await openAs(page, seller, '/inventory');
  async function chooseBulkAction(name) {
    for (const label of ['Select', 'Select all', 'Actions', name]) await pressButton(page, label);
  }

  await chooseBulkAction('Change price');
  await page.getByRole('radio', { name: '% of FIPE' }).click();
  await getField(page, 'Percentage of the FIPE value').fill('93');
  await pressButton(page, 'Preview');
  await expectText(page, 'R$120,000 → R$93,000');
  await pressButton(page, 'Change 1 price');
  await expect(getHeading(page, '1 done, 1 not done')).toBeVisible();
  await pressButton(page, 'Close');
  await expectText(page, '7% below FIPE');

  await chooseBulkAction('Publish');
  await expect(page.getByRole('dialog')).toContainText(/Gurgel BR-800 1990.*Photos: Required/);
  await pressButton(page, 'Close');
  await expectText(page, '1 of 3 active ads');

  await chooseBulkAction('Delete');
  await expect(getHeading(page, 'Delete 2 vehicles?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Add a vehicle')).toBeVisible();
});
