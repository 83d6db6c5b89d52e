import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

export const clickLink = (scope, name) => scope.getByRole('link', { name }).click();

/** Earlier screens of a stack stay mounted, so only the visible field is filled. */
export const fillField = (page, label, value) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);

export const expectScreen = (page, title) =>
  expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();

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
