import type { Page } from '@playwright/test';
import type { GeneratedFile } from '../../dev/files';

export const getPostInput = (page: Page) => page.getByRole('textbox', { name: 'Your post' });

export const submitPost = (page: Page) =>
  page.getByRole('button', { name: 'Post', exact: true }).click();

export const attachFiles = async (
  page: Page,
  buttonName: 'Add photos' | 'Add a document',
  files: GeneratedFile[],
): Promise<void> => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
};
