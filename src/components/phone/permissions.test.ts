import { launchPhone } from '../../../jest/app/launchPhone';

import { network } from '../../../jest/app/network';
import { nativeError } from '../../../jest/fakes/fake';

const MATCHES = 'POST /contacts/matches';
const [DENIED, AUTHORIZED] = [0, 1];
const routes = {
  'GET /friends': () => ({ friends: [], incoming: [], outgoing: [], nextCursor: null }),
  [MATCHES]: () => ({ users: [] }),
};

// One launch serves each platform's four permissions, since a launch is what takes the time.
describe.each(['ios', 'android'] as const)('on %s', os => {
  test('each permission, when denied, is explained with a way to Settings, and once granted works', async () => {
    const app = await launchPhone({ os, routes });
    const { phone, native } = app;
    async function expectSettingsLink() {
      jest.mocked(native.Linking.openSettings).mockClear();
      await app.press('Open Settings');
      expect(native.Linking.openSettings).toHaveBeenCalledTimes(1);
    }

    /** On iOS a menu acts only once it has gone. */
    async function choose(item: string) {
      const { onDismiss } = app.screen.container.queryAll(element => element.type === 'Modal')[0]!.props;
      await app.press(item);
      if (os === 'ios') await app.happen(onDismiss);
    }

    // The photo library, then the camera.
    const { openPicker, openCamera } = phone.RNCImageCropPicker;
    await app.press('Create', 'tab');
    openPicker.mockRejectedValueOnce(nativeError('E_NO_LIBRARY_PERMISSION'));
    await app.press('Pick two photos');
    expect(app.shows(/isn't allowed to .* photos/)).toBe(true);
    await expectSettingsLink();
    await app.press('Pick two photos');
    expect(app.shows(/isn't allowed/)).toBe(false);

    async function takePhoto() {
      await app.press('Change photo for option A');
      await choose('Take a photo');
    }
    openCamera.mockRejectedValueOnce(nativeError('E_NO_CAMERA_PERMISSION'));
    await takePhoto();
    expect(app.shows(/isn't allowed to use your camera/)).toBe(true);
    await expectSettingsLink();
    await takePhoto();
    expect([openCamera.mock.calls.length, app.shows(/isn't allowed/)]).toEqual([2, false]);

    // Contacts. Only Android may put the app's own question before the system's.
    const askAndroid = jest.spyOn(native.PermissionsAndroid, 'request').mockResolvedValue('granted');
    askAndroid.mockResolvedValueOnce('never_ask_again');
    phone.Contacts.requestPermission.mockResolvedValueOnce('denied');
    phone.Contacts.getAllWithoutPhotos.mockResolvedValue([{ emailAddresses: [{ email: 'ada@example.com' }] } as any]);
    await app.press('Home', 'tab');
    await app.press('Friends');
    await app.press('Find from contacts');
    if (os === 'android') await app.press('Continue');
    expect(app.shows('Contacts off — search by handle instead')).toBe(true);
    await expectSettingsLink();
    await app.press('Find from contacts');
    expect(network.bodiesSentTo(MATCHES)).toEqual([]);
    await app.press('Continue');
    expect(network.bodiesSentTo(MATCHES)).toEqual([{ emails: ['ada@example.com'] }]);

    // Notifications: asked for after the share sheet, and allowed later in Settings.
    const notifee = phone.NotifeeApiModule;
    jest.spyOn(native.Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });
    notifee.requestPermission.mockImplementation(async () => {
      notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: DENIED });
      return { authorizationStatus: DENIED };
    });
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    await app.press('Share your invite link');
    await app.press('Share your invite link');
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
    await app.press('Back');
    await app.press('Profile', 'tab');
    await app.press('Settings');
    await choose('Notifications');
    await expectSettingsLink();
    await app.moveTo('background');
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AUTHORIZED });
    await app.moveTo('active');
    await app.happen(() => network.socket.receive('connect'));
    expect(app.screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
    expect(network.bodiesSentTo('PUT /me/push-token')).toContainEqual({ token: 'fcm-token' });
  });
});
