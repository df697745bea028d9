import type { LinkPick } from '../../../domain/linkPick';

/** What a link leaves behind in a browser's tab. */
interface BrowserTab {
  /** The option that was tapped on a poll's page, before the app loaded. */
  readPick(): LinkPick | null;
  forgetPick(): void;
  /** The address bar holds a link until it is opened, and a reload would open it again. */
  forgetAddress(): void;
}

/** A phone opens a link in the app itself, with no page in between. */
export const browserTab: BrowserTab = { readPick: () => null, forgetPick() {}, forgetAddress() {} };
