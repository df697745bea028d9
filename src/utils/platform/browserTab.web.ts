import { LINK_PICK_KEY, linkPick } from '../../../domain/linkPick';
import type { BrowserTab } from './browserTab';

export const browserTab: BrowserTab = {
  readPick() {
    try {
      return linkPick.parse(JSON.parse(sessionStorage.getItem(LINK_PICK_KEY) ?? ''));
    } catch {
      return null;
    }
  },
  forgetPick: () => sessionStorage.removeItem(LINK_PICK_KEY),
  forgetAddress: () => history.replaceState(null, '', '/app/'),
};
