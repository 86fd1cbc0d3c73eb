/** A fault in how the server was set up or called. Its message says what to do, and is printed without a stack. */
export class OperatorError extends Error {}
