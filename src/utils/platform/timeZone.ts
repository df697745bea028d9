// Hermes and browsers answer alike, so this has no twin.

/** Usually an IANA name. Some phones give an offset such as "GMT+05:30", and an engine that is at a loss gives none. */
export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone ?? '';
}

/** Minutes east of UTC, at present. */
export function deviceUtcOffset(): number {
  return -new Date().getTimezoneOffset();
}
