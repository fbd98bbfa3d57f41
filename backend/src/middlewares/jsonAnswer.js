import { constants } from "node:zlib";
import compression from "compression";

const WORTH_COMPRESSING = 4096;

// A log repeats itself so much that the quickest settings already shrink it several times over.
const compress = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** Answers with JSON text. Nearly all answers are short, and those never meet the compressor. */
export function sendJson(res, json) {
  res.setHeader("Content-Type", "application/json; charset=utf-8");
  if (json.length < WORTH_COMPRESSING) res.end(json);
  else compress(res.req, res, () => res.end(json));
}
