import type { Page } from '@playwright/test';

export const getPostInput = (page: Page) => page.getByRole('textbox', { name: 'Your post' });

export const submitPost = (page: Page) =>
  page.getByRole('button', { name: 'Post', exact: true }).click();
