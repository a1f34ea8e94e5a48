import { expect, test } from './support/fixtures';

test.use({ dataSet: 'modified-sample' });

test('a card follows the fallbacks: stored value with its month, unavailable, current', async ({
  page,
  context,
  stack,
}) => {
  const controlPage = await context.newPage();
  await controlPage.goto(stack.fipeProvider.controlUrl);
  async function runControl(body) {
    const status = await controlPage.evaluate(
      async (form) =>
        (await fetch('/', { method: 'POST', body: new URLSearchParams(form) })).status,
      body,
    );
    expect(status).toBe(200);
    await page.goto('/');
  }
  const card = page.getByRole('article').first();

  await runControl('table=status_500&api=status_500&action=expire');
  await expect(card).toContainText(/FIPE R\$[\d,]+ \(\w{3} \d{4}\)/);
  await card.getByRole('link').click();
  await expect(page.getByText(/^The latest FIPE value we have/)).toBeVisible();

  await runControl('action=empty');
  await expect(card).toContainText('Reference value unavailable');

  await runControl('table=none&api=none&action=sync');
  await expect(card).toContainText(/FIPE R\$[\d,]+[^(]+12% below FIPE/);
});
