export interface Connectivity {
  /** Tells whether the device has a network, soon after the call and at each change. Returns a function that stops. */
  watch(listener: (isOnline: boolean) => void): () => void;
}
