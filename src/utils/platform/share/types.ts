/** `copied` is a browser without a share sheet: tell the user that the link is on the clipboard. */
export type ShareResult = 'shared' | 'copied' | 'cancelled' | 'failed';

export type ShareLink = (link: { message: string; url: string }) => Promise<ShareResult>;
