import { parse } from "../validation/check.js";
import {
  CODE,
  DEVICE_IN_PATH,
  ID_IN_PATH,
  LAST_DAY,
  NEW_INVITE,
  OWN_KEY,
  REMOVAL,
} from "../validation/householdValidation.js";

/** What a signed-in member does about the household, its members and their own devices. */
export function createHouseholdController({ households, members, invites, recovery, devices }) {
  return {
    async erase(req, res) {
      await households.erase(res.locals.caller, parse(ID_IN_PATH, req.params).id);
      res.status(204).end();
    },

    async removeMember(req, res) {
      const { id } = parse(ID_IN_PATH, req.params);
      const keep = req.query.keep?.toString().split(",").filter(Boolean);
      const options = parse(REMOVAL, { keep, removedAt: req.query.removedAt });
      await members.remove(res.locals.caller, id, options);
      res.status(204).end();
    },

    async moveLastDay(req, res) {
      const { id } = parse(ID_IN_PATH, req.params);
      const { accessUntil } = parse(LAST_DAY, req.body);
      res.json(await members.moveLastDay(res.locals.caller, id, accessUntil));
    },

    async invite(req, res) {
      const { accessUntil } = parse(NEW_INVITE, req.body);
      res.status(201).json(await invites.create(res.locals.caller, accessUntil));
    },

    async checkInvite(req, res) {
      res.json(await invites.check(res.locals.caller, parse(CODE, req.body).code));
    },

    async createRecoveryKey(_req, res) {
      res.status(201).json(await recovery.createKey(res.locals.caller));
    },

    async putBackRecoveryKey(req, res) {
      res.json(await recovery.putBackKey(res.locals.caller, parse(OWN_KEY, req.body).recoveryKey));
    },

    async createDeviceLink(_req, res) {
      res.status(201).json(await devices.createLink(res.locals.caller));
    },

    async listDevices(_req, res) {
      res.json({ devices: await devices.list(res.locals.caller) });
    },

    async signOutDevice(req, res) {
      await devices.signOut(res.locals.caller, parse(DEVICE_IN_PATH, req.params).id);
      res.status(204).end();
    },
  };
}
