export const PUSH_TYPES = ['friendPost', 'result', 'nudge', 'request', 'daily'] as const;
export type PushType = (typeof PUSH_TYPES)[number];

/** The setting that lets each type through. */
export const PUSH_SETTING = {
  friendPost: 'friendPosts',
  result: 'results',
  nudge: 'nudges',
  request: 'requests',
  daily: 'daily',
} as const satisfies Record<PushType, string>;

export type NotifPrefs = Record<(typeof PUSH_SETTING)[PushType], boolean>;

/** What a tap hands to the app. Each type's Android notification channel has the type as its id. */
export interface PushData {
  type: PushType;
  pollId?: string;
}
