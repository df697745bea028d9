import notifee, { AndroidImportance } from '@notifee/react-native';
import { PUSH_TYPES, type PushType } from '../../../../domain/pushes';

const CHANNELS: Record<PushType, { name: string; importance: AndroidImportance }> = {
  friendPost: { name: 'Friend posts', importance: AndroidImportance.HIGH },
  result: { name: 'Results', importance: AndroidImportance.HIGH },
  nudge: { name: 'Nudges', importance: AndroidImportance.HIGH },
  request: { name: 'Friend requests', importance: AndroidImportance.DEFAULT },
  daily: { name: 'Daily Poll', importance: AndroidImportance.DEFAULT },
};

/** Does nothing on iOS. */
export function createChannels(): Promise<void> {
  return notifee.createChannels(PUSH_TYPES.map(id => ({ id, sound: 'default', ...CHANNELS[id] })));
}
