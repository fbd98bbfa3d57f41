// Reads the text of one picture with PaddleOCR's PP-OCRv4 models, off the page's thread. It posts
// `{ progress }` while it downloads, then `{ lines }` or `{ failure }`.
/* eslint-disable import/no-unresolved -- scripts/build-web.js puts these files beside this one. */
import { init } from "./esearch-ocr.js";
import * as ort from "./ort.wasm.bundle.min.mjs";

/** Finding text takes time by the picture's area, and a label's names are large. */
const LONGEST_SIDE = 960;

/** The reader's files by their use, as ArrayBuffers. */
async function download() {
  const files = await (await fetch("text-reader.json")).json();
  // An answer's own length is that of the compressed file, so the build lists the real sizes.
  const total = files.reduce((sum, { size }) => sum + size, 0);
  let received = 0;
  function count(chunk, stream) {
    received += chunk.length;
    postMessage({ progress: Math.floor((100 * received) / total) / 100 });
    stream.enqueue(chunk);
  }
  const fetched = files.map(async ({ use, name }) => {
    const counted = (await fetch(name)).body.pipeThrough(new TransformStream({ transform: count }));
    return [use, await new Response(counted).arrayBuffer()];
  });
  return Object.fromEntries(await Promise.all(fetched));
}

async function startReader() {
  const { runtime, detector, recogniser, alphabet } = await download();
  Object.assign(ort.env.wasm, { wasmBinary: runtime, numThreads: 1 });
  const decodeDic = new TextDecoder().decode(alphabet);
  return init({ ort, det: { input: detector }, rec: { input: recogniser, decodeDic } });
}

function pixelsOf(picture) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.round(side * scale));
  const context = new OffscreenCanvas(width, height).getContext("2d");
  context.drawImage(picture, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

self.onmessage = async ({ data: picture }) => {
  try {
    const reader = await startReader();
    const lines = await reader.rec(await reader.det(pixelsOf(picture)));
    postMessage({ lines });
  } catch (error) {
    postMessage({ failure: String(error) });
  }
};
