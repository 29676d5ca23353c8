import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { expect, getRequestPath, readClipboard, test } from './support/fixtures';

const german = LANGUAGES.de.loadSentences();

for (const language of LANGUAGE_CODES) {
  test.describe(`with the system language ${language}`, () => {
    test.use({ locale: language });

    test('the first launch is in that language', async ({ page }) => {
      await page.goto('/');

      const name = LANGUAGES[language].loadSentences()['tab.settings'];
      await expect(page.getByRole('tab', { name })).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
    });
  });
}

test('Settings switches the language at once', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(german['tab.settings']);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a point has decimal commas and a semicolon', async ({ page }) => {
    const inputs = { A: [0.5, 1], B: [2.5, 3] };
    await page.goto(
      getRequestPath('solution', {
        solverId: 'midpoint',
        mode: 'coordinates',
        method: null,
        inputs,
      })
    );

    await page.getByRole('button', { name: german['solution.copy'] }).click();
    await page.getByRole('button', { name: german['solution.copyAnswer'] }).click();

    expect(await readClipboard(page)).toContain('M = (1,5; 2)');
  });

  test('a comma before three digits is a decimal mark', async ({ page }) => {
    await page.goto('/solver/square');

    await page.getByRole('textbox').fill('1,125');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('img', { name: /^P .* 4,5$/ }).first()).toBeVisible();
  });
});
