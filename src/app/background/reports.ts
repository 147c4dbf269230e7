/** Sends the reports that wait for a connection. */
export function startReports(): void {
  // The shell calls this once, after the first paint, in an injection context.
}
