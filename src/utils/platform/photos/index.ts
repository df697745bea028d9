import { Image, NativeModules, Platform } from 'react-native';
import { clean, cleanSingle, openCamera, openPicker, type PickerErrorCode } from 'react-native-image-crop-picker';
import { PHOTO_MAX_BYTES, PHOTO_MAX_EDGE } from '../../../../domain/limits';
import { errorCode } from '../errorCode';
import { refusal } from './refusal';
import type { Photos, PickResult } from './types';

const OPTIONS = {
  mediaType: 'photo',
  // With any of these missing, the picker can hand over the original, HEIC and GPS position included.
  forceJpg: true,
  compressImageMaxWidth: PHOTO_MAX_EDGE,
  compressImageMaxHeight: PHOTO_MAX_EDGE,
  compressImageQuality: 0.8,
} as const;

const OUTCOMES: Partial<Record<PickerErrorCode, PickResult>> = {
  E_PICKER_CANCELLED: { kind: 'cancelled' },
  E_NO_LIBRARY_PERMISSION: { kind: 'denied' },
  E_NO_CAMERA_PERMISSION: { kind: 'denied' },
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: refusal('noCamera'),
  E_CAMERA_IS_NOT_AVAILABLE: refusal('noCamera'),
  E_CANNOT_LAUNCH_CAMERA: refusal('noCamera'),
  E_FAILED_TO_OPEN_CAMERA: refusal('noCamera'),
};

export const photos: Photos = {
  async pick(origin) {
    try {
      const { path, width, height, size } = await (origin === 'camera' ? openCamera : openPicker)(OPTIONS);
      // iOS gives a bare path, Android a file URL.
      const photo = { uri: path.startsWith('/') ? `file://${path}` : path, width, height };
      if (size <= PHOTO_MAX_BYTES) return { kind: 'picked', photo };
      await photos.discard(photo);
      return refusal('tooLarge');
    } catch (error) {
      return OUTCOMES[errorCode(error) as PickerErrorCode] ?? refusal('unreadable');
    }
  },

  body: ({ uri }) =>
    Image.getSize(uri).then(
      () => ({ uri }),
      () => null,
    ),

  // It rejects when the file is already gone.
  discard: ({ uri }) => cleanSingle(uri.replace('file://', '')).catch(() => {}),

  discardAll: async () => (Platform.OS === 'ios' ? clean() : NativeModules.PhotoCache.clearPicked()),
};
