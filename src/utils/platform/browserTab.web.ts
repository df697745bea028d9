import { LINK_PICK_KEY, linkPick, type LinkPick } from '../../../domain/linkPick';

export const browserTab = {
  readPick(): LinkPick | null {
    try {
      return linkPick.parse(JSON.parse(sessionStorage.getItem(LINK_PICK_KEY) ?? ''));
    } catch {
      return null;
    }
  },
  forgetPick: (): void => sessionStorage.removeItem(LINK_PICK_KEY),
  forgetAddress: (): void => history.replaceState(null, '', '/app/'),
};
