import { PHOTO_MAX_BYTES } from '../../../../domain/limits';
import type { PickResult } from './types';

const MESSAGES = {
  tooLarge: `That photo is over ${PHOTO_MAX_BYTES / 1024 / 1024} MB even after shrinking. Choose another one.`,
  unreadable: "That file isn't a photo that this device can read. Choose another one.",
  noCamera: "The camera isn't available. Choose a photo from your library.",
};

export function refusal(reason: keyof typeof MESSAGES): PickResult {
  return { kind: 'refused', reason, message: MESSAGES[reason] };
}
