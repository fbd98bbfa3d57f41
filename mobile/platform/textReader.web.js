class ReaderError extends Error {
  name = "ReaderError";
}

export const canReadText = () => "OffscreenCanvas" in globalThis;

/** The worker's `{ text, mean, box }` lines. Its files are on our own server. */
function runWorker(picture, { onProgress, signal }) {
  const worker = new Worker("/readers/text-worker.js", { type: "module" });
  const reading = new Promise((resolve, reject) => {
    signal.addEventListener("abort", () => reject(signal.reason));
    worker.onerror = () => reject(new ReaderError("The text reader did not load."));
    worker.onmessage = ({ data: { progress, lines, failure } }) => {
      if (lines) resolve(lines);
      else if (failure) reject(new ReaderError(failure));
      else onProgress(progress);
    };
  });
  worker.postMessage(picture, [picture]);
  // The models hold much memory, and few people scan twice.
  return reading.finally(() => worker.terminate());
}

const distance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/**
 * The picture's `{ text, height, confidence }` lines from top to bottom, recognised in this browser.
 * `onProgress` follows the reader's download from 0 to 1, and an abort of `signal` ends it.
 */
export async function readText(uri, { onProgress, signal }) {
  const picture = await createImageBitmap(await (await fetch(uri, { signal })).blob());
  const lines = await runWorker(picture, { onProgress, signal });
  return lines
    .filter(({ text }) => text)
    .sort((a, b) => a.box[0][1] - b.box[0][1])
    .map(({ text, mean, box: [topLeft, , , bottomLeft] }) => ({
      text,
      height: distance(topLeft, bottomLeft),
      confidence: mean,
    }));
}
