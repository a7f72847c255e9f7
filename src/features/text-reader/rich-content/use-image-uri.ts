import { useCallback } from 'react';

import { useServices } from '../../../library/services-context';
import { useAsyncValue, type AsyncValue } from '../../../ui/hooks/use-async-value';
import { useSession, useSessionState } from '../session/session-context';

/** Unpacks an image of the open book into the image cache. The value is null if the book lacks the image. */
export function useImageUri(resourcePath: string): AsyncValue<string | null> {
  const { imageCache } = useServices();
  const { bookId } = useSession();
  const resources = useSessionState((state) => state.document.source.resources);
  return useAsyncValue(
    useCallback(async () => {
      const image = await resources?.openImage(resourcePath);
      return image ? imageCache.getImageUri(bookId, image.fileName, image.readChunks) : null;
    }, [imageCache, bookId, resources, resourcePath]),
  );
}
