/** Our server understood the request and said no. */
export class RefusedError extends Error {
  constructor({ status, code, message, field }) {
    super(message);
    this.name = "RefusedError";
    Object.assign(this, { status, code, field });
  }
}

/**
 * No usable answer came, so the request may or may not have taken effect. `trouble` is the cause:
 * - "offline": the device has no network
 * - "unreachable": it has one, but the server does not answer
 * - "serverError": the server is failing or busy
 * - "notOurs": something else answered, such as a gateway or a Wi-Fi login page
 * - "updateApp", "updateServer": that side is too old for the other
 */
export class UnreachableError extends Error {
  constructor({ trouble = "unreachable", cause, status, retryAfterMs = 0 } = {}) {
    super("The server could not be reached.", { cause });
    this.name = "UnreachableError";
    Object.assign(this, { trouble, status, retryAfterMs });
  }
}

/** 501 is our server saying that it sells nothing, which no retry will change. */
export const isTemporary = (status) =>
  (status >= 500 && status !== 501) || status === 408 || status === 429;

/** The server says that this membership has ended. */
export const isEviction = (error) =>
  error instanceof RefusedError && ["member_removed", "household_deleted"].includes(error.code);

/** The server does not accept this phone's sign-in, as opposed to refusing one thing that it asks. */
export const isAccessRefusal = (error) =>
  error instanceof RefusedError &&
  [401, 403].includes(error.status) &&
  error.code !== "guest_not_allowed";
