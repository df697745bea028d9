import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  /** For a vote. */
  tick: (): void => trigger('impactLight'),
  /** For a new title. */
  celebrate: (): void => trigger('notificationSuccess'),
};
