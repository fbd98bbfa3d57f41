/** A mistake that whoever runs the server can put right. Its message is all they need to see. */
export class SetupError extends Error {
  name = "SetupError";
}

/** Runs a command. A setup error or a wrong option ends it with a message, and no stack. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError || error.code?.startsWith("ERR_PARSE_ARGS"))) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
