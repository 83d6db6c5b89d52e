import { randomUUID } from 'node:crypto';
import { fillField } from './locators';

export const submitSignUp = async (page, displayName) => {
  const email = `${randomUUID()}@example.org`;
  await fillField(page, 'Your name', displayName);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', randomUUID());
  await page.keyboard.press('Enter');
  return email;
};

export const submitSignIn = async (page, { email, password }) => {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await page.keyboard.press('Enter');
};
