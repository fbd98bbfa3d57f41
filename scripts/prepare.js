// The package carries the built web app. npm runs this when it packs, and when it installs the
// package from git, but also on every install in a checkout, where a build would be wasted.
import { buildWebIfStale, installIfStale } from "./lib/project.js";

const isPacking = ["pack", "publish"].includes(process.env.npm_command);
// npm sets this while it installs a git clone's own dependencies, just before it packs the clone.
const isInstallingFromGit = Boolean(process.env._PACOTE_NO_PREPARE_);

// Standard output is kept for the result, which scripts read from `npm pack --json`.
const quietly = { stdio: ["ignore", process.stderr, process.stderr] };

if (isPacking) installIfStale(quietly);
if (isPacking || isInstallingFromGit) buildWebIfStale(quietly);
