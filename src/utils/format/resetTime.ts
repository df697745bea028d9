const DAY_MS = 86_400_000;

function calendarDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** "today at 3:00 PM", "tomorrow at 12:00 AM" or "Monday at 12:00 AM", in the device's zone. */
export function formatResetTime(resetsAt: string, now: number): string {
  const reset = new Date(resetsAt);
  const daysAway = calendarDay(reset) - calendarDay(new Date(now));
  const day = ['today', 'tomorrow'][daysAway] ?? reset.toLocaleDateString('en-US', { weekday: 'long' });
  return `${day} at ${reset.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
}
