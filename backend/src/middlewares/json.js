import { constants } from "node:zlib";
import { API_VERSION } from "@pet-feeding-log/rules/records/collections";
import compression from "compression";
import express from "express";
import { invalid, Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

const OUR_VERSION = String(API_VERSION);
/** The app sends its bodies as this, which a server of version 1 refuses instead of misreading. */
const VERSIONED_JSON = `application/vnd.pet-feeding-log.v${API_VERSION}+json`;
const WORTH_COMPRESSING = 4096;

function refusalOfVersion(stated) {
  if (!/^\d{1,9}$/.test(stated)) return invalid("Api-Version", "Api-Version must be a number");
  return new Refusal(Number(stated) > API_VERSION ? "update_server" : "update_app");
}

/** Marks the answer as ours. A request that states no version, such as a script's, is served. */
export function agreeOnVersion(req, res, next) {
  res.setHeader("Api-Version", OUR_VERSION);
  const stated = req.headers["api-version"] ?? OUR_VERSION;
  next(stated === OUR_VERSION ? undefined : refusalOfVersion(stated));
}

// The parser's own errors quote the body, which may hold a code or a key, so they go no further.
const notAnObject = () =>
  invalid("body", "The body must be a JSON object, sent as application/json");

/** Gives `read(req, res)`, which resolves to the text of a JSON body of at most `limit` bytes. */
function readerUpTo(limit, size) {
  const readText = express.text({ limit, type: ["application/json", VERSIONED_JSON] });
  const message = `This request can be at most ${size}`;
  return (req, res) =>
    new Promise((resolve, reject) => {
      readText(req, res, (error) => {
        if (error?.status === 413) reject(new Refusal("too_large", { message }));
        else if (error || req.body === undefined) reject(notAnObject());
        else resolve(req.body);
      });
    });
}

export const readLongBody = readerUpTo(SERVER_LIMITS.bodyBytes, "1 MB");
const readShortBody = readerUpTo(SERVER_LIMITS.shortBodyBytes, "16 kB");

/** The most that `readLongBody` can give. A body sent in chunks or zipped does not state its size. */
export function mostBytesOf({ headers }) {
  const isUnstated = headers["transfer-encoding"] || headers["content-encoding"];
  const stated = isUnstated ? Infinity : Number(headers["content-length"] ?? 0);
  return Math.min(stated, SERVER_LIMITS.bodyBytes);
}

/** About how many values some JSON holds. Counting takes a small part of the time of parsing. */
function countValues(text) {
  let [count, isInString] = [0, false];
  for (let at = 0; at < text.length; at += 1) {
    const character = text[at];
    if (character === "\\") at += 1;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === "," || character === "[" || character === "{"))
      count += 1;
  }
  return count;
}

export function parseObject(text) {
  const most = SERVER_LIMITS.valuesPerBody;
  if (text.length > most && countValues(text) > most) {
    throw new Refusal("too_large", { message: `A request can hold at most ${most} values` });
  }
  if (text === "") return {};
  if (!/^\s*\{/.test(text)) throw notAnObject();
  try {
    return JSON.parse(text);
  } catch {
    throw notAnObject();
  }
}

/** For every body but a push's. It is parsed at once, so it must be short. */
export async function jsonBody(req, res, next) {
  req.body = parseObject(await readShortBody(req, res));
  next();
}

// A log repeats itself so much that the quickest settings already shrink it several times over.
const compress = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** Answers with JSON text. Nearly all answers are too short to be worth compressing. */
export function sendJson(res, json) {
  res.setHeader("Content-Type", "application/json; charset=utf-8");
  if (json.length < WORTH_COMPRESSING) res.end(json);
  else compress(res.req, res, () => res.end(json));
}
