import { isIP } from "node:net";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { Refusal } from "../errors/refusal.js";

const BEARER = /^Bearer +(\S+)$/i;

export const tokenOf = (req) => BEARER.exec(req.headers.authorization ?? "")?.[1];

/** Some proxies forward "192.0.2.1:50123" or "[2001:db8::1]:50123". */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

/**
 * What a caller with no token is counted by. An IPv6 subscriber's whole block counts as one address.
 * A forwarded value that is no address counts as the proxy's own, so that it cannot dodge a limit.
 */
export function addressOf(req) {
  const ip = req.ip?.replace(WITH_PORT, "$1$2") ?? "";
  return ipKeyGenerator(isIP(ip) ? ip : (req.socket.remoteAddress ?? ""));
}

/** The middleware lists for routes that are open to `anyone`, a `member`, or a `memberOrButton`. */
export function createAccess({ sessions, rateLimits }) {
  async function identify(req, res, next) {
    const token = tokenOf(req);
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

  async function refuseButton(_req, res, next) {
    const { caller } = res.locals;
    if (!caller.button) return next();
    // A revoked button is told that its token is unknown, as on its own routes.
    await sessions.admit(caller);
    throw new Refusal("button_not_allowed");
  }

  const memberOrButton = [identify, limitRate, requireCaller];
  return { anyone: [limitRate], member: [...memberOrButton, refuseButton], memberOrButton };
}
