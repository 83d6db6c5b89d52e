import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const getButton = (scope: Scope, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const getTextbox = (scope: Scope, name: string) => scope.getByRole('textbox', { name });

/** Earlier screens of a stack stay mounted, so their hidden matches are excluded. */
export const getVisibleText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

/** Like `getVisibleText`, but a string must be the element's whole text. */
export const getExactText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const clickButton = (scope: Scope, name: string) => getButton(scope, name).click();

export const clickLink = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('link', { name }).click();

export const fillField = (scope: Scope, label: string, value: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);

export const expectScreen = (page: Page, title: string) =>
  expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
