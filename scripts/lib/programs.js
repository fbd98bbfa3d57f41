import { existsSync } from "node:fs";
import path from "node:path";

/** The path of the first program on PATH that has one of these names, or undefined. */
export const findProgram = (...names) =>
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find(existsSync);
