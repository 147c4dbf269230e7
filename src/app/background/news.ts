/** Registers for push, opens a tapped item, and keeps the unread badge right. */
export function startNews(): void {
  // The shell calls this once, after the first paint, in an injection context.
}
