import type { Module } from '../../node_modules/@notifee/react-native/dist/types/Module';
import { emitter, fake } from './fake';

const NOT_DETERMINED = -1;
const AUTHORIZED = 1;

export function fakeNotifee() {
  return {
    ...emitter,
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: NOT_DETERMINED })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: AUTHORIZED })),
    ...fake<Module>()({
      createChannels: async () => {},
      displayNotification: async () => '',
      cancelAllNotifications: async () => {},
    }),
  };
}
