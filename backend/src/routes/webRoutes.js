import { existsSync } from "node:fs";
import path from "node:path";
import expressStaticGzip from "express-static-gzip";
import { pageHeaders } from "../middlewares/securityHeaders.js";

/** Files here have their content's hash in their names, so a name never changes its meaning. */
const HASHED = /^\/(_expo|assets)\//;

export const isWebAppBuilt = (webDir) => existsSync(path.join(webDir, "index.html"));

/** The built web app, from the files that the build compressed ahead of time. */
export function addWebRoutes(app, webDir) {
  const serveFile = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(res) {
        const isHashed = HASHED.test(res.req.path);
        res.set("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      },
    },
  });

  app.get("/{*file}", pageHeaders, serveFile, (req, res, next) => {
    // Any other address is a screen, which the app finds by itself.
    if (HASHED.test(req.path) || !req.accepts("html")) return next();
    req.url = "/index.html";
    return serveFile(req, res, next);
  });
}
