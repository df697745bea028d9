/** The warnings in a test server's log, one a line. */
export function warningsIn(logs: { level: number; msg: string }[]) {
  return logs
    .filter(line => line.level === 40)
    .map(line => line.msg)
    .join('\n');
}
