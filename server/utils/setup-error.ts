/** A mistake in how a command was set up or called. It is printed as it is, without a stack. */
export class SetupError extends Error {}
