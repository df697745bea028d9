import { useWindowDimensions } from 'react-native';

/** What to multiply font sizes by. A phone applies the user's text size by itself. */
export const TEXT_ZOOM: number = 1;

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}
