/** Below this, a "line" is usually part of the pack's artwork. */
const LEAST_CONFIDENCE = 60;

/** Our own copies, which `scripts/build-web.js` puts there. The defaults are on a CDN. */
const FILES = {
  workerPath: "/readers/worker.min.js",
  workerBlobURL: false,
  corePath: "/readers/tesseract-core-simd-lstm.js",
  langPath: "/readers",
};

export const canReadText = () => true;

async function startWorker() {
  const { createWorker, OEM, PSM } = await import("tesseract.js");
  // When the language data fails to load, `createWorker` tells only its error handler.
  const worker = await new Promise((resolve, reject) => {
    createWorker("eng", OEM.LSTM_ONLY, { ...FILES, errorHandler: reject }).then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  return worker;
}

/** The picture's `{ text, height }` lines, recognised in this browser. */
export async function readText(uri) {
  const worker = await startWorker().catch((cause) => {
    throw Object.assign(new Error("The text reader did not load.", { cause }), {
      name: "ReaderError",
    });
  });
  try {
    const { data } = await worker.recognize(uri, {}, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
      .map(({ text, bbox }) => ({ text, height: bbox.y1 - bbox.y0 }));
  } finally {
    await worker.terminate();
  }
}
