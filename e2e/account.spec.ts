import { createAccount, createVehicle, openAs } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  chooseCity,
  expectText,
  getButton,
  getField,
  getHeading,
  openAddMenuItem,
  openTab,
  pressButton,
} from './support/screen-actions';

async function signInAsNewcomer(page) {
  await pressButton(page, 'Continue with Google');
  await pressButton(page, /^Newcomer/);
}

async function completeOnboarding(page, role) {
  await expect(getHeading(page, 'Welcome')).toBeVisible();
  await page.getByRole('radio', { name: role }).click();
  await getField(page, 'Display name').fill('Nina Prado');
  await chooseCity(page, 'belo hor', 'Belo Horizonte/MG');
  await pressButton(page, 'Continue');
}

test('a guest who tapped a heart returns to that ad with it saved', async ({ page, stack }) => {
  await createVehicle(await createAccount(stack));
  await page.goto('/');
  await page.getByRole('link').click();
  await expect(getHeading(page, 'Renault Captur')).toBeVisible();
  await pressButton(page, 'Save to favorites');
  await signInAsNewcomer(page);
  await completeOnboarding(page, 'Buy');
  await expect(getHeading(page, 'Renault Captur')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
});

test('a sign-in that gets no answer offers a retry and leaves a guest', async ({ page, stack }) => {
  await page.route(`${stack.apiUrl}/auth/google`, () => undefined);
  await page.goto('/sign-in');
  await signInAsNewcomer(page);
  await expect(page.getByRole('alert')).toContainText('Could not sign in');
  await expect(getButton(page, 'Retry')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
});

test('a 401 clears the token and opens Sign-in, and the form survives', async ({ page, stack }) => {
  const account = await createAccount(stack, { name: 'newcomer' });
  await openAs(page, account, '/inventory');
  await openAddMenuItem(page, 'New vehicle');
  await getField(page, 'Colour').fill('Prata');
  await account.api.post('/auth/sign-out', {});
  await pressButton(page, 'Save draft');
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session-token'))).toBeNull();
  await signInAsNewcomer(page);
  await expect(getField(page, 'Colour')).toHaveValue('Prata');
});

test('signing out revokes the session and clears the device', async ({ page, stack }) => {
  const account = await createAccount(stack);
  await openAs(page, account, '/profile');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Search/, /Favorites/, /Profile/]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Ana Souza|session-token/);
  await expect(account.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('check 12: after Delete my data, the same account starts again', async ({ page, stack }) => {
  const account = await createAccount(stack, { name: 'newcomer' });
  await createVehicle(account);
  await openAs(page, account, '/inventory');
  await expectText(page, 'Renault Captur');
  await openTab(page, 'Profile');
  await pressButton(page, 'Delete my data');
  await expect(getButton(page.getByRole('dialog'), 'Delete my data')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete my data');

  await pressButton(page, 'Sign in');
  await signInAsNewcomer(page);
  await completeOnboarding(page, 'Sell');
  await openTab(page, 'My inventory');
  await expectText(page, 'No vehicles here yet');
});
