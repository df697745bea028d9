/** Removes the errors that a test provoked from a test server's log, and returns them as text. */
export function takeErrors(logs: { level: number }[]) {
  return JSON.stringify(logs.splice(0).filter(line => line.level >= 50));
}
