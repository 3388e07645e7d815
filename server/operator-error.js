/** A fault in how the server was set up or called. Commands print it without a stack trace. */
export class OperatorError extends Error {}
