export { unsupportedPush as push } from './unsupportedPush';
