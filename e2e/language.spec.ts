import { createOpenRequest } from '../dev/exchanges';
import { expect, test } from './support/fixtures';
import { clickButton, expectScreen, fillField, getVisibleText } from './support/locators';

const SPANISH_DEVICE = { locale: 'es-ES' };

const openTab = (page, name) => page.getByRole('navigation').getByText(name).click();

test('a Spanish device shows Spanish screens and server errors', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/communities/join', SPANISH_DEVICE);
  await expectScreen(page, 'Unirse con código');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await fillField(page, 'Código de invitación', 'ZZZZZZ');
  await clickButton(page, 'Unirme');
  await expect(page.getByText('Código no encontrado', { exact: true })).toBeVisible();
});

test('a language chosen in Settings reformats the numbers of screens that are open', async ({
  openAs,
  testCommunity: { params, walter, priya },
}) => {
  await createOpenRequest({ communityId: params.id, requester: walter, minutes: 90 });
  const page = await openAs(priya, '/requests');
  await expect(getVisibleText(page, '1.5')).toBeVisible();

  await openTab(page, 'Profile');
  await getVisibleText(page, /^Settings$/).click();
  await getVisibleText(page, 'Español').click();
  await clickButton(page, 'Volver');
  await openTab(page, 'Solicitudes');
  await expect(getVisibleText(page, '1,5')).toBeVisible();
});

test('a language chosen while signed out survives a reload', async ({ openSignedOut }) => {
  const page = await openSignedOut('/sign-in');
  await clickButton(page, 'Español');
  await expectScreen(page, 'Iniciar sesión');

  await page.reload();
  await expectScreen(page, 'Iniciar sesión');
});

test('English stays when Spanish, which is not in the first load, cannot be downloaded', async ({
  openSignedOut,
}) => {
  const page = await openSignedOut('/sign-in');
  await expectScreen(page, 'Sign in');
  await page.context().setOffline(true);
  await clickButton(page, 'Español');

  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expectScreen(page, 'Sign in');
});
