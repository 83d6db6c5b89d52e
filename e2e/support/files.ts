import { readFile } from 'node:fs/promises';
import { postRoutes } from '@hourkin/domain/api/posts';
import type { Page } from '@playwright/test';
import type { UserClient } from '../../dev/apiClient';
import { uploadFile, type GeneratedFile } from '../../dev/files';

export const chooseFiles = async (page: Page, buttonName: string, files: GeneratedFile[]) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
};

export const downloadFile = async (page: Page, buttonName: string) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
};

interface PostOptions {
  params: { id: string };
  body?: string;
  files: (GeneratedFile & { description?: string })[];
}

export const createPostWithFiles = async (
  author: UserClient,
  { params, body, files }: PostOptions,
) => {
  const attachments = await Promise.all(
    files.map(async (file) => ({
      storage_key: (await uploadFile(author, file)).storage_key,
      description: file.description,
    })),
  );
  return author.call(postRoutes.createPost, { params, body: { body, attachments } });
};
