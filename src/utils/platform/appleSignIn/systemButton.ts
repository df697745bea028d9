/** Apple's own button, which exists on iOS only. */
export { AppleButton as SystemAppleButton } from '@invertase/react-native-apple-authentication';
