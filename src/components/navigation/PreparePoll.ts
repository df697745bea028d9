import { createContext } from 'react';

/**
 * Builds a poll's screen out of sight while a finger is on its card. Only the browser's stack provides it:
 * a phone would create views on the thread that is about to scroll, if the touch turns out not to be a tap.
 */
export const PreparePoll = createContext<(id: string) => void>(() => {});
