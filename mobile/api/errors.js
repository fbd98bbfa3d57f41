/** Our server understood the request and said no. */
export class RefusedError extends Error {
  constructor({ status, code, message, field }) {
    super(message);
    this.name = "RefusedError";
    Object.assign(this, { status, code, field });
  }
}

/** No usable answer came, so the request may or may not have taken effect. Try again later. */
export class UnreachableError extends Error {
  constructor({ cause, status, retryAfterMs = 0 } = {}) {
    super("The server could not be reached.", { cause });
    this.name = "UnreachableError";
    Object.assign(this, { status, retryAfterMs });
  }
}

export const isTemporary = (status) => status >= 500 || status === 408 || status === 429;

/** The only two answers on which a phone clears its data. */
export const isEviction = (error) =>
  error instanceof RefusedError && ["member_removed", "household_deleted"].includes(error.code);

export const isAccessRefusal = (error) =>
  error instanceof RefusedError && [401, 403].includes(error.status);
