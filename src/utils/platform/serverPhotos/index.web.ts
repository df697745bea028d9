import { LRUCache } from 'lru-cache';
import { useEffect, useState } from 'react';
import { photoRequest, type ServerPhoto, type ServerPhotos, type UseServerPhoto } from './photoRequest';

export type { PhotoSize } from './photoRequest';

/** No image decodes from this, so the Image fires `onError` as it does on a phone. */
const BROKEN = 'data:,';

// An <img> cannot send a bearer header, so photos are fetched and shown from object URLs.
const objectUrls = new LRUCache<string, string, Record<string, string>>({
  max: 200,
  dispose: objectUrl => URL.revokeObjectURL(objectUrl),
  async fetchMethod(uri, _stale, { context: headers, signal }) {
    const response = await fetch(uri, { headers, signal });
    return response.ok ? URL.createObjectURL(await response.blob()) : undefined;
  },
});

async function load(photo: ServerPhoto): Promise<string> {
  const { uri, headers } = photoRequest(photo);
  return (await objectUrls.fetch(uri, { context: headers }).catch(() => undefined)) ?? BROKEN;
}

export const useServerPhoto: UseServerPhoto = ({ photoPath, size, sessionToken }) => {
  const wanted = photoRequest({ photoPath, size, sessionToken }).uri;
  const [loaded, setLoaded] = useState<{ wanted: string; uri: string }>();

  useEffect(() => {
    let isCurrent = true;
    void load({ photoPath, size, sessionToken }).then(uri => isCurrent && setLoaded({ wanted, uri }));
    return () => {
      isCurrent = false;
    };
  }, [wanted, photoPath, size, sessionToken]);

  const uri = objectUrls.get(wanted) ?? (loaded?.wanted === wanted ? loaded.uri : undefined);
  return uri === undefined ? undefined : { uri };
};

export const serverPhotos: ServerPhotos = {
  prefetch: photo => void load(photo),
  forget: () => objectUrls.clear(),
};
