/** Formats a time in a recording as `mm:ss`, rounded down. Minutes may exceed 59. */
export function formatTimestamp(timeSec: number): string {
  const minutes = String(Math.floor(timeSec / 60)).padStart(2, "0");
  const seconds = String(Math.floor(timeSec % 60)).padStart(2, "0");
  return `${minutes}:${seconds}`;
}
