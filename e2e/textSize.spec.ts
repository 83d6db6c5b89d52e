import { expect, test } from './support/fixtures';
import { expectNoClippedText } from './support/layout';

test('a text size chosen before signing in survives a reload', async ({ openSignedOut }) => {
  const page = await openSignedOut('/sign-in');
  await page.getByRole('button', { name: 'Text size' }).click();
  await page.getByRole('tab', { name: 'Largest' }).click();
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveCSS('font-size', '34px');
});

test('text follows the font size setting of the browser', async ({ openSignedOut }) => {
  const page = await openSignedOut('/sign-in');
  const label = page.getByText('Forgot password?');
  await expect(label).toHaveCSS('font-size', '15px');

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(label).toHaveCSS('font-size', '30px');
});

const DEFECT_STYLES = {
  'overflows at': 'overflow: hidden',
  'breaks inside': 'overflow-wrap: break-word',
  'is truncated': 'overflow: hidden; text-overflow: ellipsis',
};

test('expectNoClippedText reports each kind of defect', async ({ page }) => {
  for (const [defect, style] of Object.entries(DEFECT_STYLES)) {
    await page.setContent(`<div dir="auto" style="width: 40px; ${style}">Neighbours</div>`);
    await expect(expectNoClippedText(page)).rejects.toThrow(defect);
  }
});
