function vibrate(pattern: VibratePattern): void {
  // Safari has no vibration, and Chrome logs an error for one that comes before the first tap.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics = {
  tick: (): void => vibrate(10),
  celebrate: (): void => vibrate([15, 60, 30]),
};
