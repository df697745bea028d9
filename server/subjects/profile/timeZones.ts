import { FixedOffsetZone, IANAZone } from 'luxon';
import { Refusal } from '../../core/refusal';

const OFFSET = /^(?:GMT|UTC?)?\s*([+\u2212-])(\d{1,2})(?::?([0-5]\d))?$/i;
const WESTMOST_MINUTES = -12 * 60;
const EASTMOST_MINUTES = 14 * 60;
/** Every real zone's offset is a multiple of this, and the daily push looks for 09:00 on these marks only. */
const STEP_MINUTES = 15;

function fixedZone(minutes: number | undefined): string {
  if (minutes === undefined || minutes < WESTMOST_MINUTES || minutes > EASTMOST_MINUTES) {
    throw new Refusal(
      'invalid',
      "That time zone isn't known. Give a name such as Europe/Paris, or an offset such as GMT+05:30.",
      {
        field: 'timeZone',
      },
    );
  }
  return FixedOffsetZone.instance(Math.round(minutes / STEP_MINUTES) * STEP_MINUTES).name;
}

/**
 * The zone to store for what a device reports: an IANA name, or else a fixed offset such as "UTC+5:30". Luxon reads
 * both. PostgreSQL takes the second's sign the other way round, so a stored zone is not for AT TIME ZONE.
 */
export function zoneFor(reported: string, utcOffsetMinutes?: number): string {
  const [, sign, hours, minutes = 0] = OFFSET.exec(reported.trim()) ?? [];
  if (sign) return fixedZone((sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)));
  if (!IANAZone.isValidZone(reported)) return fixedZone(utcOffsetMinutes);
  return new Intl.DateTimeFormat('en', { timeZone: reported }).resolvedOptions().timeZone;
}
