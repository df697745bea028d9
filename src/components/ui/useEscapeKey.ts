/** A phone closes a sheet with its Back button or its screen reader's escape gesture. */
export const useEscapeKey: (onEscape: () => void) => void = () => {};
