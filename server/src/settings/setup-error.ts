/** Something that the operator must mend. Its message says how, so it needs no stack trace. */
export class SetupError extends Error {}

/** Runs a command, ending it with one short message if the set-up is at fault. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
