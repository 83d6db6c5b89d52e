import { expect, test } from 'vitest';
import { createPdf, finishPdf } from '../document';
import { drawUserText } from '../userText';

const IMAGE_MARKER = '/Subtype /Image';

const renderName = async (name) => {
  const document = createPdf('Test', 'en');
  await drawUserText(document, 'subtitle', name);
  return finishPdf(document);
};

test.each(['Łukasz Wójcik', 'Ольга Ёлкина', 'Νίκος Παππάς', 'Nguyễn O’Brien & Co. <3'])(
  'sets %s as text',
  async (name) => {
    expect((await renderName(name)).includes(IMAGE_MARKER)).toBe(false);
  },
);

test.each(['陈美玲', 'محمد عبد الرحمن', 'Garden 🌻', 'שרה <b>& Co'])(
  'rasterizes %s',
  async (name) => {
    expect((await renderName(name)).includes(IMAGE_MARKER)).toBe(true);
  },
);
