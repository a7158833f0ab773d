/** A failure that the operator can correct, such as an invalid variable. It is printed without a stack trace. */
export class OperatorError extends Error {}

export function throwOperatorError(problem: string, cause: unknown): never {
  throw new OperatorError(`${problem} (${String(cause)})`, { cause });
}

/** Runs an entry point, and exits with status 1 and a one-line message on an OperatorError. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
