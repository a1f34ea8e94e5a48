import { addCalendarDays, getBusinessDate } from '@tabelou/contract';
import { enqueueJob } from '@tabelou/server/core/job-queue';
import { extractText } from 'unpdf';
import {
  createAccount,
  createVehicle,
  listVehicles,
  openAs,
  TEST_VERSION,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  expectText,
  getButton,
  getField,
  getHeading,
  openAddMenuItem,
  pressButton,
} from './support/screen-actions';

const getDateBefore = (dayCount) => addCalendarDays(getBusinessDate(new Date()), -dayCount);

async function startImport(page, address) {
  await getField(page, 'Website address').fill(address);
  await pressButton(page, 'Find vehicles');
}

test('check 6: a page of 5 vehicles gives 5 drafts, and importing again adds 0', async ({
  page,
  stack,
}) => {
  const dealer = await createAccount(stack, { plan: 'monthly' });
  await openAs(page, dealer, '/inventory');
  await openAddMenuItem(page, 'Import from website');
  await startImport(page, new URL('/missing-page', stack.dealerSiteUrl).href);
  await expectText(page, 'Site unreachable');
  await startImport(page, new URL(stack.dealerSiteUrl).host);
  await pressButton(page, 'Confirm 5 suggested versions');
  await pressButton(page, 'Import 5 drafts');
  await expectText(page, '5 drafts created');
  await expect
    .poll(
      async () =>
        (await listVehicles(dealer)).filter(
          (vehicle) =>
            vehicle.status === 'draft' && vehicle.thumbnailUrl && vehicle.priceComparison,
        ).length,
    )
    .toBe(5);

  await pressButton(page, 'Open My inventory');
  await openAddMenuItem(page, 'Import from website');
  await startImport(page, stack.dealerSiteUrl.replace('https:', 'http:'));
  await expectText(page, '5 vehicles found');
  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
  expect(await listVehicles(dealer)).toHaveLength(5);
});

test('a dealer gets from a website of 80 vehicles to 80 ads with badges', async ({
  page,
  stack,
}) => {
  const dealer = await createAccount(stack, { plan: 'annual' });
  await openAs(page, dealer, '/import');
  await startImport(page, new URL('/estoque-completo', stack.dealerSiteUrl).href);
  await getButton(page, 'Confirm 80 suggested versions').click({ timeout: 60_000 });
  await pressButton(page, 'Import 80 drafts');
  await expectText(page, '80 drafts created');
  await expect(page.getByText(/^Fetching \d+ photo/)).toBeHidden({ timeout: 150_000 });
  for (const name of ['Open My inventory', 'Select', 'Select all', 'Actions', 'Publish'])
    await pressButton(page, name);
  await expectText(page, '80 of 300 active ads');
  expect(
    (await listVehicles(dealer)).filter(({ priceComparison }) => priceComparison),
  ).toHaveLength(80);
});

test('check 7: a vehicle acquired 61 days ago raises an idle alert', async ({ page, stack }) => {
  const dealer = await createAccount(stack, { plan: 'monthly' });
  await createVehicle(dealer, {
    acquiredAt: getDateBefore(61),
    purchaseCost: 70_000,
    extraCosts: 1500,
  });
  await createVehicle(dealer, { acquiredAt: getDateBefore(30), purchaseCost: 60_000 });
  await enqueueJob(stack.context.database, 'generate-alerts');
  await expect.poll(async () => (await dealer.api.get('/alerts')).items).toHaveLength(1);

  await openAs(page, dealer, '/dashboard');
  await expect(getButton(page, 'Idle capital: R$71,500')).toBeVisible();
  await pressButton(page, 'Open alerts: 1');
  await expect(page.getByRole('article')).toContainText(/Idle vehicle.*61 days in stock/);
  await pressButton(page, 'Dismiss');
  await expectText(page, 'No open alerts');

  await pressButton(page, 'Alert settings');
  await getField(page, 'Idle days limit').fill('3');
  await pressButton(page, 'Save');
  await expectText(page, 'Minimum: 7');
  await getField(page, 'Idle days limit').fill('30');
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Alerts')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Idle capital: R$131,500')).toBeVisible();
  await page.evaluate(() => window.emitTestAlert());
  await expectText(page, /^Alerta de teste/);
});

test('checks 8 and 9: the report and its PDF show profit by brand and by week', async ({
  page,
  context,
  stack,
}) => {
  const storeName = '<b>Loja</b> & <script>alert(1)</script>';
  const dealer = await createAccount(stack, { plan: 'monthly', storeName });
  for (const [brand, salePrice] of [
    ['Alpha', 56_000],
    ['Beta', 54_000],
  ]) {
    const { id } = await createVehicle(dealer, {
      fipeCode: null,
      brand,
      model: 'One',
      purchaseCost: 50_000,
      extraCosts: 1000,
      acquiredAt: getDateBefore(20),
    });
    await dealer.api.patch(`/vehicles/${id}`, {
      status: 'sold',
      salePrice,
      soldAt: getDateBefore(0),
    });
  }
  await openAs(page, dealer, '/dashboard');
  await pressButton(page, 'Profit this month: R$8,000');
  await expect(page.locator('body')).toContainText('AlphaR$5,000BetaR$3,000');
  await page.getByRole('checkbox', { name: '90 days' }).click();
  await expect(
    page.getByRole('img', { name: /^Weekly profit.*: R\$0; Week of [^;]+: R\$8,000$/ }),
  ).toBeVisible();

  // The test prints to a file itself, which an open print dialog would block.
  await context.addInitScript(() => (window.print = () => undefined));
  const printWindow = context.waitForEvent('page');
  await pressButton(page, 'Export PDF');
  await expectText(await printWindow, 'Profit by brand');
  const pdf = await (await printWindow).pdf();
  const text = (await extractText(new Uint8Array(pdf), { mergePages: true })).text.normalize(
    'NFKC',
  );
  expect(text).toMatch(
    /Total profit R\$8,000.*Alpha 1 R\$5,000 Beta 1 R\$3,000.*Week of [\w ]+ 2 R\$8,000/,
  );
  expect(text).toContain(storeName);
});

test('bulk entry saves the valid pasted rows and keeps the invalid one', async ({
  page,
  stack,
}) => {
  const dealer = await createAccount(stack, { plan: 'monthly' });
  await openAs(page, dealer, '/inventory');
  await openAddMenuItem(page, 'Bulk entry');
  await pressButton(page, 'Paste rows');
  await getField(page, 'Rows from your spreadsheet').fill(
    [
      'Estoque de janeiro',
      'Veículo;Ano;Km;Preço;Custo',
      'captur zen 1.6;19/20;45 mil km;R$ 90.000,00;80.000',
      'Renault Captur;1900;1000;Consulte;',
    ].join('\n'),
  );
  await pressButton(page, 'Add to table');
  const row = page.getByRole('group', { name: 'Row 1' });
  await expectText(row, TEST_VERSION.versionName);
  await pressButton(row, 'Confirm');
  await pressButton(page, 'Save drafts');
  await expectText(page, '1 saved. 1 row needs a correction.');
  await expect(row.getByRole('alert')).toHaveText(['Minimum: 1950', 'Required']);

  await getField(row, 'Year').fill('2020');
  await getField(row, 'Price').fill('95000');
  await expect(getButton(row, 'Confirm')).toBeVisible();
  await pressButton(page, 'Save drafts');
  await expect(getHeading(page, 'My inventory')).toBeVisible();
  expect(await listVehicles(dealer)).toMatchObject([
    {
      status: 'draft',
      brand: 'Renault',
      model: 'Captur',
      askingPrice: 95_000,
      priceComparison: null,
    },
    {
      status: 'draft',
      modelYear: 2020,
      km: 45_000,
      purchaseCost: 80_000,
      priceComparison: { differencePercent: -10 },
    },
  ]);

  await expect(page.getByRole('article')).toHaveCount(2);
  for (const name of ['Select', 'Select all', 'Actions', 'Edit in table'])
    await pressButton(page, name);
  await getField(row, 'Cost').fill('85 mil');
  await pressButton(page, 'Confirm 1 suggested version');
  await pressButton(page, 'Save');
  await expectText(page, '1 vehicle saved');
  expect((await listVehicles(dealer))[0]).toMatchObject({
    purchaseCost: 85_000,
    fipeCode: TEST_VERSION.fipeCode,
  });
});

test('a dealer tool opens Plans for a free seller', async ({ page, stack }) => {
  await openAs(page, await createAccount(stack), '/inventory');
  await openAddMenuItem(page, 'Bulk entry');
  await expect(getHeading(page, 'Plans')).toBeVisible();
});
