import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { Refusal } from "../errors/refusal.js";

const BEARER = /^Bearer +(\S+)$/i;

/** An IPv6 subscriber has a whole block of addresses, which counts as one. */
export const addressOf = (req) => ipKeyGenerator(req.ip ?? "");

/** The middleware lists for routes that are open to `anyone`, and for those of a `member`. */
export function createAccess({ sessions, rateLimits }) {
  async function identify(req, res, next) {
    const token = BEARER.exec(req.headers.authorization ?? "")?.[1];
    res.locals.caller = token && (await sessions.identify(token));
    next();
  }

  const limitRate = rateLimit({
    windowMs: 60_000,
    keyGenerator: (req, res) => res.locals.caller?.tokenHash ?? addressOf(req),
    limit: (_req, res) =>
      res.locals.caller ? rateLimits.perPhonePerMinute : rateLimits.perAddressPerMinute,
    legacyHeaders: false,
    validate: false,
    handler(req, _res, next) {
      const retryAfterSeconds = Math.max(
        1,
        Math.ceil((req.rateLimit.resetTime - Date.now()) / 1000),
      );
      next(new Refusal("rate_limited", { retryAfterSeconds }));
    },
  });

  function requireCaller(_req, res, next) {
    next(res.locals.caller ? undefined : new Refusal("unknown_token"));
  }

  return { anyone: [limitRate], member: [identify, limitRate, requireCaller] };
}
