import { Linking } from 'react-native';
import { openSettings } from './openSettings';

test("says whether the system's settings opened", async () => {
  jest.mocked(Linking.openSettings).mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
  expect([await openSettings(), await openSettings()]).toEqual([true, false]);
});
