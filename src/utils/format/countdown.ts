import { formatCount } from './count';

function split(ms: number): { days: number; hours: number; minutes: number; seconds: number } {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return {
    days: Math.floor(seconds / 86_400),
    hours: Math.floor(seconds / 3600) % 24,
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** The two largest units: "2d 3h", "2h 05m", "4m 09s", "9s". */
export function formatCountdown(ms: number): string {
  const { days, hours, minutes, seconds } = split(ms);
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${twoDigits(minutes)}m`;
  return minutes > 0 ? `${minutes}m ${twoDigits(seconds)}s` : `${seconds}s`;
}

/** For screen readers: whole words, and no seconds, so that the label seldom changes. */
export function spokenCountdown(ms: number): string {
  const { days, hours, minutes } = split(ms);
  const amounts = { day: days, hour: hours, minute: days > 0 ? 0 : minutes };
  const words = Object.entries(amounts).flatMap(([unit, amount]) => (amount > 0 ? formatCount(amount, unit) : []));
  return words.join(' ') || 'less than a minute';
}
