/** Names a request by its route's pattern. Its URL is never logged: it can hold an invite code. */
export function describeRequest(req, res) {
  return { method: req.method, route: req.route?.path, household: res.locals.caller?.householdId };
}

export function logRequests(logger) {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.once("held", () => {
      logger.debug({ ...describeRequest(req, res), member: res.locals.caller.memberId }, "holding");
    });
    res.once("finish", () => {
      const ms = Math.round(performance.now() - startedAt);
      logger.debug({ ...describeRequest(req, res), status: res.statusCode, ms }, "answered");
    });
    next();
  };
}
