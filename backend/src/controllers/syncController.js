import { sendJson } from "../middlewares/jsonAnswer.js";
import { parse } from "../validation/check.js";
import { recordsOf, SYNC_QUERY } from "../validation/syncValidation.js";

export function createSyncController({ pulls, pushes }) {
  return {
    async pull(req, res) {
      const query = parse(SYNC_QUERY, req.query);
      const json = await pulls.pull(res.locals.caller, query, (end) => res.once("close", end));
      sendJson(res, json);
    },

    pushTo: (collection) => async (req, res) => {
      const records = recordsOf(req.body, collection);
      const results = await pushes.push(res.locals.caller, collection, records);
      sendJson(res, JSON.stringify({ results }));
    },
  };
}
