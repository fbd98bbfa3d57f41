import { invalid, Refusal } from "../errors/refusal.js";
import { describeRequest } from "./logging.js";

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  // Express and its file server mark what is the caller's doing, such as a broken %-escape.
  if (error.status === 404) return new Refusal("not_found");
  if (error.status >= 400 && error.status < 500) return invalid();
  return new Refusal("server_error", { cause: error });
}

/** Answers every error as `{ code, message, field? }`. A fault's details go only to the log. */
export function answerErrors(logger) {
  return (error, req, res, _next) => {
    const refusal = toRefusal(error);
    const { status, code, cause, retryAfterSeconds } = refusal;
    const line = { ...describeRequest(req, res), status, code };
    if (cause) {
      // Not the whole error: a database driver attaches rows and connection settings to it.
      logger.error({ ...line, fault: { code: cause.code, stack: cause.stack } }, "failed");
    } else logger.info(line, "refused");

    if (res.headersSent) {
      res.destroy();
      return;
    }
    if (retryAfterSeconds) res.set("Retry-After", String(retryAfterSeconds));
    if (status === 401) res.set("WWW-Authenticate", "Bearer");
    res.removeHeader("Content-Encoding");
    res.status(status).type("json").set("Cache-Control", "no-store").json(refusal);
  };
}
