export { unsupportedPush as push } from './push';
