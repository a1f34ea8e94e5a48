import { require as requireTypeScript } from 'tsx/cjs/api';
import { createAccount, createSession, createVehicle, openAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import { expectText, getField, getHeading, openTab, pressButton } from './support/screen-actions';
import { auditScreen } from './support/screen-audit';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 412, height: 915 };
const VARIANTS = [
  { viewport: SMALL_PHONE, locale: 'pt-BR', colorScheme: 'light' },
  { viewport: SMALL_PHONE, locale: 'en', colorScheme: 'light' },
  { viewport: LARGE_PHONE, locale: 'pt-BR', colorScheme: 'light' },
  { viewport: LARGE_PHONE, locale: 'en', colorScheme: 'dark' },
];
const LONG_NAME = 'Comércio Internacional de Caminhões Pindamonhangabense';

test.use({ dataSet: 'sample' });
test.describe.configure({ mode: 'parallel' });

async function auditSection(page, heading, name) {
  await getHeading(page, heading).evaluate((element) => element.scrollIntoView());
  await auditScreen(page, name);
}

/** Presses each step's buttons in order and audits the screen that they lead to. */
async function auditSteps(page, steps) {
  for (const [name, buttonNames] of Object.entries(steps)) {
    for (const buttonName of buttonNames)
      await page.getByRole('button', { name: buttonName }).first().click();
    await auditScreen(page, name);
  }
}

for (const variant of VARIANTS) {
  // The app is a CommonJS package, which Playwright cannot import from a module.
  const text = requireTypeScript(`../mobile/src/i18n/${variant.locale}`, import.meta.url);
  const { back, close } = text.common;

  test.describe(`${variant.viewport.width} ${variant.locale}`, () => {
    test.use(variant);

    test('buyer screens', async ({ page, stack }) => {
      await page.goto('/');
      await expect(page.getByRole('article').first()).toBeVisible();
      await auditSteps(page, {
        search: [],
        filters: [text.filters.title],
        cities: [`${text.fields.cityId}:`],
        sort: [close, close, text.search.sorts.newest],
      });
      await pressButton(page, close);
      await page.getByRole('link').first().click();
      await auditScreen(page, 'ad');
      await auditSection(page, text.fipe.title, 'ad-comparison');
      await auditSection(page, text.fipe.history, 'ad-history');
      await auditSteps(page, {
        contact: [text.ad.contact],
        'sign-in': [close, text.favorites.add],
      });

      await openAs(page, await createSession(stack, 'buyer'), '/favorites');
      await expect(page.getByRole('article').first()).toBeVisible();
      await auditScreen(page, 'favorites');
      await openTab(page, text.tabs.search);
      await page.getByRole('searchbox').fill('zzzz');
      await expectText(page, text.search.empty);
      await auditScreen(page, 'search-empty');
      await page.context().setOffline(true);
      await page.getByRole('searchbox').fill('gol');
      await expectText(page, text.common.offlineBanner);
      await auditScreen(page, 'search-offline');
    });

    test('seller screens', async ({ page, stack }) => {
      await openAs(page, await createSession(stack, 'newcomer'));
      await page.getByRole('radio', { name: text.profile.roles.seller }).click();
      await auditScreen(page, 'onboarding');

      await openAs(page, await createSession(stack, 'seller'), '/inventory');
      await page.getByRole('link').first().click();
      await auditScreen(page, 'editor');
      await auditSection(page, text.editor.price, 'editor-price');
      await auditSection(page, text.editor.privateSection, 'editor-private');
      const actions = text.inventory.actions.replace(' {{title}}', '');
      await auditSteps(page, {
        versions: [`${text.fields.version}:`],
        'add-menu': [close, back, text.inventory.add],
        'editor-errors': [text.editor.newTitle, text.editor.publish],
        actions: [back, actions],
        sale: [text.inventory.markSold],
        'price-change': [close, actions, text.priceChange.title],
      });
      await page.goto('/profile');
      await auditSteps(page, {
        plans: [text.plans.title],
        profile: [back],
        'edit-profile': [text.profile.edit],
        'delete-data': [back, text.profile.deleteData],
      });
    });

    test('dealer screens', async ({ page, stack }) => {
      await openAs(page, await createSession(stack, 'dealer'), '/dashboard');
      await auditSteps(page, { reports: [text.reports.title] });
      await auditSection(page, text.reports.weekly, 'reports-weekly');
      await auditSteps(page, {
        dashboard: [back],
        alerts: [text.dashboard.openAlerts],
        'alert-settings': [text.alerts.settings],
      });
      await page.goto('/inventory');
      await auditSteps(page, {
        import: [text.inventory.add, text.websiteImport.title],
        'import-preview': [text.websiteImport.start, text.versions.confirm],
        inventory: [back],
        selection: [text.inventory.select, text.common.selectAll],
        'bulk-edit': [text.inventory.bulkActions, text.inventory.editInTable],
        paste: [back, text.inventory.add, text.bulkEntry.title, text.bulkEntry.paste],
      });
      await getField(page, text.bulkEntry.pasteLabel).fill(
        'Carro;Argo Drive 1.0;2022;45.000;abc;;31/02/2026\nMoto;CG 160;1900;9.000;17.500',
      );
      await auditSteps(page, {
        'bulk-entry': [text.bulkEntry.addPasted, text.versions.confirm, text.bulkEntry.saveDrafts],
      });
    });

    test('long names and large prices', async ({ page, stack }) => {
      const dealer = await createAccount(stack, {
        plan: 'annual',
        displayName: LONG_NAME,
        storeName: LONG_NAME,
        cityId: 5105507,
      });
      const fields = {
        fipeCode: null,
        brand: LONG_NAME,
        model: LONG_NAME,
        version: LONG_NAME.repeat(3),
        km: 1_999_999,
        askingPrice: 98_765_432.1,
        purchaseCost: 87_654_321.99,
        acquiredAt: '2020-01-01',
      };
      const { id } = await createVehicle(dealer, fields);
      await openAs(page, dealer);
      await expectText(page, `${LONG_NAME} ${LONG_NAME}`);
      for (const tab of ['search', 'inventory', 'dashboard', 'profile']) {
        await openTab(page, text.tabs[tab]);
        await auditScreen(page, `long-${tab}`);
      }
      await page.goto(`/ad/${id}`);
      await expectText(page, text.fipe.unavailable);
      await auditScreen(page, 'long-ad');
      await dealer.api.delete('/me');
    });
  });
}
