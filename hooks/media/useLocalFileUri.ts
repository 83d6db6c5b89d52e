import { useEffect, useState } from 'react';
import { getLocalFileUri } from '@/lib/device/localFiles';
import type { LocalFile } from '@/lib/media/localFile';

/** Null while the URI is loading, and when `file` is null or no longer exists. */
export const useLocalFileUri = (file: LocalFile | null): string | null => {
  const [urisByFileId, setUrisByFileId] = useState<Record<string, string | null>>({});
  const uri = file ? urisByFileId[file.id] : null;

  useEffect(() => {
    if (!file || uri !== undefined) return;
    void getLocalFileUri(file).then((loadedUri) =>
      setUrisByFileId((uris) => ({ ...uris, [file.id]: loadedUri })),
    );
  }, [file, uri]);

  return uri ?? null;
};
