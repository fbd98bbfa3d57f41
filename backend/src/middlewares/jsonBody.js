import express from "express";
import { invalid, Refusal } from "../errors/refusal.js";
import { SERVER_LIMITS } from "../limits.js";

const readJson = express.json({ limit: SERVER_LIMITS.bodyBytes });

// The parser's own errors quote the body, which may hold a code or a key, so they go no further.
function refusalFor(error) {
  if (error?.status === 413) {
    return new Refusal("too_large", { message: "A request can be at most 1 MB" });
  }
  return invalid("body", "The body must be a JSON object, sent as application/json");
}

export function jsonBody(req, res, next) {
  readJson(req, res, (error) => {
    const isObject = req.body !== undefined && !Array.isArray(req.body);
    next(error || !isObject ? refusalFor(error) : undefined);
  });
}
