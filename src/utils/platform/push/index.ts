import { isFirebaseConfigured } from '../isFirebaseConfigured';
import { firebasePush } from './firebasePush';
import { unsupportedPush, type Push } from './push';

export const push: Push = isFirebaseConfigured() ? firebasePush : unsupportedPush;
