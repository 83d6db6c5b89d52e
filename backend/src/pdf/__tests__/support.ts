import PDFDocument from 'pdfkit';
import { vi } from 'vitest';

/** Runs `render` and returns every string that it passed to pdfkit as text. */
export const capturePdfText = async (render) => {
  const textSpy = vi.spyOn(PDFDocument.prototype, 'text');
  try {
    await render();
    return textSpy.mock.calls.map(([text]) => text);
  } finally {
    textSpy.mockRestore();
  }
};
