import type { ImageURISource } from 'react-native';

export interface ServerPhoto {
  photoPath: string;
  size: 'card' | 'full';
  sessionToken: string;
}

/** Undefined while a browser fetches the photo. One that cannot be had fires the Image's `onError`. */
export type UseServerPhoto = (photo: ServerPhoto) => ImageURISource | undefined;

export interface ServerPhotos {
  prefetch(photo: ServerPhoto): void;
  /** For sign-out. */
  forget(): void;
}
