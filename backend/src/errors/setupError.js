/** A mistake that whoever runs the server can put right. Its message is all they need to see. */
export class SetupError extends Error {
  name = "SetupError";
}
