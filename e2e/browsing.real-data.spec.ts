import { loadRealAds } from '@tabelou/dev/testing/real-ads';
import { expect, test } from './support/fixtures';
import { expectText, pressButton } from './support/screen-actions';
import { auditScreen } from './support/screen-audit';

test.use({ dataSet: 'empty' });

test('real ads on the whole FIPE table are found and compared', async ({ page, stack }) => {
  await loadRealAds(stack.context);
  await page.goto('/');
  const searches = {
    'corola xei 2010': 'Toyota Corolla',
    'vw gol': 'Volkswagen Gol',
    'hr-v': 'Honda HR-V',
    cg160: 'Honda CG 160',
    hrv: 'Honda HR-V',
  };
  for (const [text, name] of Object.entries(searches)) {
    await page.getByRole('searchbox').fill(text);
    await expectText(page, name);
    await expect(page.getByRole('article').filter({ hasNotText: name })).toHaveCount(0);
    await auditScreen(page, text);
    await page
      .getByRole('img', { name: /FIPE value R\$[\d,]+, October 2026/ })
      .first()
      .click();
    await page.getByText('Reference month').scrollIntoViewIfNeeded();
    await expectText(page, /^\d{6}-\d$/);
    await auditScreen(page, `${text} detail`);
    await pressButton(page, 'Back');
  }
});
