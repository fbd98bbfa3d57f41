import { addressOf, tokenOf } from "../middlewares/access.js";
import { deviceNameOf } from "../middlewares/deviceName.js";
import { clearCookie, readCookies, setCookie } from "../middlewares/signInCookie.js";
import { parse } from "../validation/check.js";
import { JOIN, NEW_DEVICE, NEW_HOUSEHOLD, RECOVER } from "../validation/householdValidation.js";

/** A route that hands out a session, which a browser also gets as its cookie. */
const signInWith = (schema, grant) => async (req, res) => {
  const request = { ...parse(schema, req.body), deviceName: deviceNameOf(req) };
  const session = await grant(request, addressOf(req));
  setCookie(res, session);
  res.status(201).json(session);
};

/** The ways in which a device comes by a session. */
export function createSignInController({ households, invites, recovery, devices, sessions }) {
  return {
    create: signInWith(NEW_HOUSEHOLD, (request, address) => households.create(request, address)),
    join: signInWith(JOIN, (request, address) => invites.join(request, address)),
    recover: signInWith(RECOVER, (request) => recovery.recover(request)),
    addDevice: signInWith(NEW_DEVICE, (request) => devices.add(request)),

    /** For a browser that has cleared its stored data, but kept its cookies. */
    async resume(req, res) {
      const resumed = [];
      for (const { householdId, token } of readCookies(req)) {
        const session = await sessions.resume(token);
        if (session?.householdId === householdId) resumed.push(session);
        else clearCookie(res, householdId);
      }
      res.json({ sessions: resumed });
    },

    async renewCookie(req, res) {
      const { caller } = res.locals;
      await sessions.admit(caller);
      setCookie(res, { householdId: caller.householdId, token: tokenOf(req) });
      res.status(204).end();
    },
  };
}
