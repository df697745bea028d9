import { phone } from '../../../jest/phone';
import { haptics } from './haptics';

test("a vote ticks and a title celebrates, within the user's system settings", () => {
  haptics.tick();
  haptics.celebrate();

  const polite = { enableVibrateFallback: false, ignoreAndroidSystemSettings: false };
  expect(phone().RNHapticFeedback.trigger.mock.calls).toEqual([
    ['impactLight', polite],
    ['notificationSuccess', polite],
  ]);
});
