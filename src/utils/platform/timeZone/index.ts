/** The device's IANA zone. Hermes and browsers answer alike, so this has no twin. */
export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
