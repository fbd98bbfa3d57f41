import { setTimeout as sleep } from "node:timers/promises";

/** The first match in what a child process prints. Rejects, with the output, if it ends first. */
export function waitForOutput(child, stream, pattern) {
  return new Promise((resolve, reject) => {
    let output = "";
    stream.on("data", (chunk) => {
      output += chunk;
      const match = pattern.exec(output);
      if (match) resolve(match);
    });
    child.once("close", () => reject(new Error(`It ended before ${pattern}:\n${output}`)));
  });
}

/** Asks until the answer is yes. The test's own time limit is the deadline. */
export async function until(isSo) {
  while (!(await isSo())) await sleep(10);
}
