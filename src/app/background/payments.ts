/** Follows up a payment after a deep link, a closed checkout, a resume or a cold start. */
export function startPayments(): void {
  // The shell calls this once, after the first paint, in an injection context.
}
