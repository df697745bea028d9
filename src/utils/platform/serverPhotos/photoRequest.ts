import { SERVER_ADDRESS } from '../serverAddress';
import type { ServerPhoto } from './types';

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
