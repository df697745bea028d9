import { isFirebaseConfigured } from '../isFirebaseConfigured';
import { firebasePush } from './firebasePush';
import type { Push } from './types';
import { unsupportedPush } from './unsupportedPush';

export const push: Push = isFirebaseConfigured() ? firebasePush : unsupportedPush;
