import { Refusal } from "../errors/refusal.js";
import { FEED, NEW_BUTTON } from "../validation/buttonValidation.js";
import { parse } from "../validation/check.js";
import { ID_IN_PATH } from "../validation/householdValidation.js";

export function createButtonController({ buttons, feeding }) {
  return {
    async list(_req, res) {
      res.json({ buttons: await buttons.list(res.locals.caller) });
    },

    async connect(req, res) {
      const { name } = parse(NEW_BUTTON, req.body);
      res.status(201).json(await buttons.connect(res.locals.caller, name));
    },

    async revoke(req, res) {
      await buttons.revoke(res.locals.caller, parse(ID_IN_PATH, req.params).id);
      res.status(204).end();
    },

    async feed(req, res) {
      const request = parse(FEED, { ...req.query, ...req.body });
      res.status(201).json({ event: await feeding.feed(res.locals.caller, request) });
    },

    /** Many devices send a GET by default, and would take the web app's page for success. */
    refuseGet(_req, res) {
      res.set("Allow", "POST");
      throw new Refusal("post_only");
    },

    async status(_req, res) {
      res.json(await feeding.status(res.locals.caller));
    },
  };
}
