import {useCallback} from 'react';
import {Image} from 'react-native';
import {useLiveQuery} from '@hooks/useLiveQuery';
import {useRuntime} from '@hooks/useRuntime';

/**
 * The result's `data` is null without a `path`, or if the file is missing or
 * not an image.
 */
export const useStoredImage = (path: string | null) => {
  const {files} = useRuntime().services;
  const loadImage = useCallback(async () => {
    if (path === null || (await files.getSize(path)) === null) {
      return null;
    }
    const uri = await files.getUri(path);
    return new Promise<{uri: string; aspectRatio: number} | null>(resolve =>
      Image.getSize(
        uri,
        (width, height) => resolve({uri, aspectRatio: width / height}),
        () => resolve(null),
      ),
    );
  }, [files, path]);
  return useLiveQuery(loadImage);
};
