import { spawn } from "node:child_process";

/** A limit of about 1 MB on each file of a process, which makes writes fail as a full disk does. */
export const SMALL_DISK = { fileBlocks: 2100 };

/** Starts a program whose files can grow to `fileBlocks` blocks of 512 bytes. */
export function spawnLimited(command, options, { fileBlocks = "unlimited" } = {}) {
  return spawn("sh", ["-c", `ulimit -f ${fileBlocks}; exec "$@"`, "sh", ...command], options);
}
