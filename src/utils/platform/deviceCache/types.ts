export interface DeviceCache {
  /** Null when the key is missing or unreadable. */
  get<Value>(key: string): Promise<Value | null>;
  /** False when the device has no room for it. */
  set(key: string, value: unknown): Promise<boolean>;
  remove(key: string): Promise<void>;
  wipe(): Promise<void>;
}
