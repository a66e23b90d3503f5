/** A problem that the operator can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
