import { number } from "@pet-feeding-log/rules/input/bounded";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import Joi from "joi";
import { invalid, Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";
import { mostBytesOf, parseObject, readLongBody, sendJson } from "../middlewares/json.js";
import { parseCursor, parseOlder } from "../services/sync/cursor.js";
import { parse } from "../validation/check.js";

const fromEarlierAnswer = (read, what) =>
  Joi.string()
    .empty("")
    .custom((text, { message }) => read(text) ?? message(`{#label} must be ${what}`));

const SYNC_QUERY = Joi.object({
  since: fromEarlierAnswer(parseCursor, "the cursor of an earlier answer"),
  older: fromEarlierAnswer(parseOlder, "as an earlier answer gave it"),
  recent: Joi.boolean().truthy("1").falsy("0", ""),
  wait: number
    .empty("")
    .min(0)
    .default(0)
    .custom((seconds) => Math.min(seconds, LIMITS.syncWaitSeconds)),
});

/** The list that a push carries. Its records are checked one by one, so that none spoils it. */
function recordsOf(body, collection) {
  const records = body[collection];
  if (!Array.isArray(records)) throw invalid(collection, `${collection} must be an array`);
  if (records.length > LIMITS.recordsPerPush) {
    const message = `A request can carry at most ${LIMITS.recordsPerPush} records`;
    throw new Refusal("too_large", { field: collection, message });
  }
  return records;
}

/** A phone that hangs up gives up its place at once. */
function holdOpen(res, endHold) {
  if (res.closed) endHold();
  res.once("close", endHold).emit("held");
}

/**
 * Gives `reserve(res, bytes)`, which counts a body or an answer against its household's share of
 * memory until the answer has been sent, and throws if the share is used up. A request has one
 * reservation, which a later call replaces. A short one is not counted, so a feeding gets through.
 */
function createReservations() {
  const bytesByHousehold = new Map();

  function setShare({ locals }, bytes) {
    const { householdId } = locals.caller;
    const others = (bytesByHousehold.get(householdId) ?? 0) - (locals.reservedBytes ?? 0);
    if (others + bytes > SERVER_LIMITS.bytesUnderWay && others > 0) {
      const message = "Too much is under way at once. Wait for the earlier answers.";
      throw new Refusal("rate_limited", { message, retryAfterSeconds: 1 });
    }
    locals.reservedBytes = bytes;
    if (others + bytes > 0) bytesByHousehold.set(householdId, others + bytes);
    else bytesByHousehold.delete(householdId);
  }

  return function reserve(res, bytes) {
    const isFirst = res.locals.reservedBytes === undefined;
    if (res.closed || (isFirst && bytes <= SERVER_LIMITS.shortBodyBytes)) return;
    setShare(res, bytes);
    if (isFirst) res.once("close", () => setShare(res, 0));
  };
}

export function createSyncController({ pulls, pushes }) {
  const reserve = createReservations();

  function readAnswer(caller, { since, older, recent, wait }, onHold) {
    if (older) return pulls.pullOlder(caller, older);
    if (recent && !since) return pulls.pullRecent(caller);
    return pulls.pull(caller, { since, wait }, onHold);
  }

  return {
    async pull(req, res) {
      const query = parse(SYNC_QUERY, req.query);
      const answer = await readAnswer(res.locals.caller, query, (end) => holdOpen(res, end));
      reserve(res, answer.length);
      sendJson(res, answer);
    },

    pushTo: (collection) => async (req, res) => {
      reserve(res, mostBytesOf(req));
      const text = await readLongBody(req, res);
      reserve(res, text.length);
      // A phone that has hung up no longer has a reservation, so its push is dropped unread.
      const readRecords = () => (res.closed ? [] : recordsOf(parseObject(text), collection));
      const results = await pushes.push(res.locals.caller, collection, readRecords);
      sendJson(res, JSON.stringify({ results }));
    },
  };
}
