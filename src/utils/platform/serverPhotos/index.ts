import { useMemo } from 'react';
import { Image, NativeModules } from 'react-native';
import { photoRequest, type ServerPhotos, type UseServerPhoto } from './photoRequest';

export type { PhotoSize } from './photoRequest';

export const useServerPhoto: UseServerPhoto = ({ photoPath, size, sessionToken }) =>
  useMemo(() => photoRequest({ photoPath, size, sessionToken }), [photoPath, size, sessionToken]);

export const serverPhotos: ServerPhotos = {
  prefetch(photo) {
    const { uri, headers } = photoRequest(photo);
    // Image.prefetch cannot send headers. Measuring loads through the same cache.
    Image.getSizeWithHeaders(uri, headers).catch(() => {});
  },

  // The app's own module, in ios/ and android/.
  forget: () => NativeModules.PhotoCache.clear(),
};
