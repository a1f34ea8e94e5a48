import { expect } from '@playwright/test';
import { createPhotoFile } from './accounts';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function expectText(scope, text) {
  return expect(
    scope.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

export async function chooseCity(page, text, name) {
  await pressButton(page, /^City:/);
  await page.getByRole('searchbox').fill(text);
  await pressButton(page, name);
}

export async function addPhotos(page, colours = ['steelblue']) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  await (await chooser).setFiles(await Promise.all(colours.map(createPhotoFile)));
  await expect(getButton(page, /^Photo 1 of/)).toBeVisible();
  await expect(getButton(page, 'Gallery')).not.toHaveAttribute('aria-busy', 'true');
}

export async function openAddMenuItem(page, name) {
  await pressButton(page, 'Add vehicles');
  await pressButton(page, new RegExp(`^${name}`));
}

/** From My inventory, fills the editor with a publishable car of `TEST_VERSION`. */
export async function fillNewVehicle(page) {
  await openAddMenuItem(page, 'New vehicle');
  await addPhotos(page);
  await pressButton(page, 'Brand: Choose');
  await page.getByRole('searchbox').fill('ren');
  for (const name of ['Renault', 'Captur', '2020', /^CAPTUR Zen/]) await pressButton(page, name);
  await getField(page, 'Km').fill('45 mil');
  await getField(page, 'Asking price (R$)').fill('R$ 90.000,00');
  await expectText(page, '10% below FIPE');
}
