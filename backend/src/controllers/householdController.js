import { addressOf } from "../middlewares/access.js";
import { parse } from "../validation/check.js";
import {
  ID_IN_PATH,
  JOIN,
  NEW_HOUSEHOLD,
  OWN_KEY,
  RECOVER,
} from "../validation/householdValidation.js";

export function createHouseholdController({ households, invites, recovery }) {
  return {
    async create(req, res) {
      res.status(201).json(await households.create(parse(NEW_HOUSEHOLD, req.body)));
    },

    async erase(req, res) {
      await households.erase(res.locals.caller, parse(ID_IN_PATH, req.params).id);
      res.status(204).end();
    },

    async removeMember(req, res) {
      await households.removeMember(res.locals.caller, parse(ID_IN_PATH, req.params).id);
      res.status(204).end();
    },

    async invite(_req, res) {
      res.status(201).json(await invites.create(res.locals.caller));
    },

    async join(req, res) {
      res.status(201).json(await invites.join(parse(JOIN, req.body), addressOf(req)));
    },

    async createRecoveryKey(_req, res) {
      res.status(201).json(await recovery.createKey(res.locals.caller));
    },

    async putBackRecoveryKey(req, res) {
      res.json(await recovery.putBackKey(res.locals.caller, parse(OWN_KEY, req.body).recoveryKey));
    },

    async recover(req, res) {
      res.status(201).json(await recovery.recover(parse(RECOVER, req.body), addressOf(req)));
    },
  };
}
