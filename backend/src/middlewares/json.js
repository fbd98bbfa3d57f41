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

const readJson = express.json({
  limit: SERVER_LIMITS.bodyBytes,
  type: ["application/json", VERSIONED_JSON],
  // Its size once unzipped, which Content-Length does not tell.
  verify: (req, _res, body) => (req.bodyBytes = body.length),
});

// The parser's own errors quote the body, which may hold a code or a key, so they go no further.
function refusalOfBody(error) {
  if (error?.status === 413) {
    return new Refusal("too_large", { message: "A request can be at most 1 MB" });
  }
  return invalid("body", "The body must be a JSON object, sent as application/json");
}

export function jsonBody(req, res, next) {
  readJson(req, res, (error) => {
    const isObject = req.body !== undefined && !Array.isArray(req.body);
    next(error || !isObject ? refusalOfBody(error) : undefined);
  });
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
