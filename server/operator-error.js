/** A fault in how the server was set up or called. Commands print it without a stack trace. */
export class OperatorError extends Error {}

/** Ends a command that failed. The system's own errors, such as a denied folder, say enough. */
export function reportFailure(error) {
  console.error(error instanceof OperatorError || error.syscall ? error.message : error);
  process.exit(1);
}
