import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import Joi from "joi";
import { SetupError } from "./errors/setupError.js";
import { RATE_LIMITS } from "./limits.js";

export const DEFAULTS = {
  host: "127.0.0.1",
  port: 3000,
  dataDir: envPaths("pet-feeding-log", { suffix: "" }).data,
  webDir: fileURLToPath(new URL("../../mobile/dist", import.meta.url)),
};

const ENVIRONMENT = Joi.object({
  HOST: Joi.string().trim().empty(""),
  PORT: Joi.number().port().empty(""),
  DATA_DIR: Joi.string().empty("").default(DEFAULTS.dataDir),
  DATABASE_URL: Joi.string()
    .trim()
    .pattern(/^postgres(ql)?:\/\//)
    .empty("")
    // joi's own message would quote the value, password and all.
    .messages({ "string.pattern.base": "DATABASE_URL must start with postgres://" }),
  BILLING: Joi.valid("local").empty(""),
  TRUST_PROXY: Joi.number()
    .integer()
    .min(0)
    .empty("")
    .messages({ "number.base": "TRUST_PROXY must be the number of proxies in front, such as 1" }),
  NEW_HOUSEHOLDS_PER_DAY: Joi.number()
    .integer()
    .min(0)
    .empty("")
    .default(RATE_LIMITS.newHouseholdsPerDay),
  LOG_LEVEL: Joi.valid("debug", "info", "warn", "error", "silent").empty(""),
}).prefs({ stripUnknown: true, errors: { wrap: { label: false, array: false } } });

/** The options of `startServer`, and `logLevel`, from environment variables. */
export function readSettings(environment) {
  const { value, error } = ENVIRONMENT.validate({ ...environment });
  if (error) throw new SetupError(error.message);
  return {
    host: value.HOST,
    port: value.PORT,
    dataDir: value.DATA_DIR,
    databaseUrl: value.DATABASE_URL,
    billing: value.BILLING,
    trustProxy: value.TRUST_PROXY,
    rateLimits: { newHouseholdsPerDay: value.NEW_HOUSEHOLDS_PER_DAY },
    logLevel: value.LOG_LEVEL,
  };
}
