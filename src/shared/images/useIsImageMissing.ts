import { useEffect, useState } from 'react';

import { useServices } from '../state/appContext';

/** Checks the file itself, because the image cache can still display a deleted file. */
export function useIsImageMissing(imagePath: string | null): boolean {
  const { documentFiles, logError } = useServices();
  const [missingPath, setMissingPath] = useState<string | null>(null);

  useEffect(() => {
    if (imagePath === null) {
      return;
    }
    documentFiles.getSize(imagePath).then((size) => {
      if (size === null) {
        setMissingPath(imagePath);
      }
    }, logError);
  }, [imagePath, documentFiles, logError]);

  return imagePath !== null && imagePath === missingPath;
}
