/** Starts a download under the name in the response's Content-Disposition header. */
export const openFileUrl = async (url: string): Promise<void> => {
  const link = document.createElement('a');
  link.href = url;
  link.download = '';
  link.click();
};
