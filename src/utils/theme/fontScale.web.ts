/** react-native-web writes sizes in pixels, which would ignore the browser's text size setting. */
export const TEXT_ZOOM: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useFontScale(): number {
  return TEXT_ZOOM;
}
