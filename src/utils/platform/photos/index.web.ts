import { toJpeg } from './toJpeg';
import type { PhotoOrigin, Photos } from './types';

function chooseFile(origin: PhotoOrigin): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  // Safari can lose the change event of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.click();
  });
}

export const photos: Photos = {
  async pick(origin) {
    const file = await chooseFile(origin);
    return file ? toJpeg(file) : { kind: 'cancelled' };
  },

  async body({ uri }) {
    // Fetching the data URL would need a looser content security policy.
    const bytes = Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), character => character.charCodeAt(0));
    return new Blob([bytes], { type: 'image/jpeg' });
  },

  // The bytes live in the photo's own data URL.
  async discard() {},

  async discardAll() {},
};
