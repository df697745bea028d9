import type { ImageURISource } from 'react-native';
import { SERVER_ADDRESS } from '../serverAddress';

export type PhotoSize = 'avatar' | 'card' | 'full';

export interface ServerPhoto {
  photoPath: string;
  size: PhotoSize;
  sessionToken: string;
}

/** Undefined while a browser fetches the photo. One that cannot be had fires the Image's `onError`. */
export type UseServerPhoto = (photo: ServerPhoto) => ImageURISource | undefined;

export interface ServerPhotos {
  prefetch(photo: ServerPhoto): void;
  /** For sign-out. */
  forget(): void;
}

export interface PhotoRequest {
  uri: string;
  headers: Record<string, string>;
}

export function photoRequest({ photoPath, size, sessionToken }: ServerPhoto): PhotoRequest {
  return {
    uri: `${SERVER_ADDRESS}/media/${encodeURIComponent(photoPath)}?size=${size}`,
    headers: { Authorization: `Bearer ${sessionToken}` },
  };
}
