/** Keeps reminders in step with the schedule, and opens the programme of a tapped one. */
export function startReminders(): void {
  // The shell calls this once, after the first paint, in an injection context.
}
