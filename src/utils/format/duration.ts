import { formatCount } from './count';

const DAY = 24 * 60;

/** "5 min", "24 h", "3 days". */
export function formatDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return minutes <= DAY ? `${minutes / 60} h` : formatCount(minutes / DAY, 'day');
}
