import { Platform, Share } from 'react-native';
import { reportError } from '../errorReports';
import type { ShareLink } from './types';

export const shareLink: ShareLink = async ({ message, url }) => {
  try {
    // Android's sheet ignores `url`.
    const { action } = await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message} ${url}` });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  } catch (error) {
    reportError(error);
    return 'failed';
  }
};
