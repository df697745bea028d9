import type Contacts from 'react-native-contacts';
import type { Image } from 'react-native-image-crop-picker';
import { emitter, fake } from './fake';

export const PICKED_IMAGE: Image = {
  path: '/tmp/picked.jpg',
  mime: 'image/jpeg',
  width: 1600,
  height: 1200,
  size: 400_000,
};

export function fakePhotoPicker() {
  return {
    openPicker: jest.fn(async ({ multiple, maxFiles = 5 }: { multiple?: boolean; maxFiles?: number }) => {
      if (!multiple) throw new Error('On iOS a single selection crashes the app.');
      return [PICKED_IMAGE, { ...PICKED_IMAGE, path: '/tmp/second.jpg', width: 1200, height: 1600 }].slice(0, maxFiles);
    }),
    openCamera: jest.fn(async (_options: object) => PICKED_IMAGE),
    clean: jest.fn(async () => {}),
    cleanSingle: jest.fn(async (_path: string) => {}),
  };
}

export function fakeContacts() {
  return fake<typeof Contacts>()({ requestPermission: async () => 'authorized', getAllWithoutPhotos: async () => [] });
}

export function fakeNetInfo() {
  return {
    ...emitter,
    configure() {},
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true, details: {} })),
  };
}
