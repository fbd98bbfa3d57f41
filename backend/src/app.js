import express from "express";
import { Refusal } from "./errors/refusal.js";
import { answerErrors } from "./middlewares/errorHandler.js";
import { agreeOnVersion } from "./middlewares/json.js";
import { logRequests } from "./middlewares/logging.js";
import { basicHeaders } from "./middlewares/securityHeaders.js";
import { addApiRoutes } from "./routes/apiRoutes.js";
import { addWebRoutes, isWebAppBuilt } from "./routes/webRoutes.js";

export function createApp({ services, rateLimits, trustProxy, webDir, logger }) {
  const app = express();
  app.set("trust proxy", trustProxy);
  app.disable("etag");
  app.disable("x-powered-by");

  if (logger.isLevelEnabled("debug")) app.use(logRequests(logger));
  app.use(basicHeaders, agreeOnVersion);
  addApiRoutes(app, { services, rateLimits });
  if (isWebAppBuilt(webDir)) addWebRoutes(app, webDir);
  else logger.warn("the web app is not built, so only the API is served");

  app.use((_req, _res, next) => next(new Refusal("not_found")));
  app.use(answerErrors(logger));
  return app;
}
