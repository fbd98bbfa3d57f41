import helmet, {
  crossOriginResourcePolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from "helmet";

const SELF = "'self'";
/** Photos never leave the browser, so they are shown and read from these. */
const IN_BROWSER = ["blob:", "data:"];

function forbidCaching(_req, res, next) {
  res.setHeader("Cache-Control", "no-store");
  next();
}

/** For every answer. */
export const basicHeaders = [
  crossOriginResourcePolicy(),
  strictTransportSecurity({ includeSubDomains: false }),
  xContentTypeOptions(),
  forbidCaching,
];

/** The rest mean something only to a page, and would outweigh the body of a usual sync. */
export const pageHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults would allow any HTTPS font or style, and would break plain HTTP at home.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, ...IN_BROWSER],
      connectSrc: [SELF, ...IN_BROWSER],
      workerSrc: [SELF, "blob:"],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // Over plain HTTP, browsers ignore these two and report an error on every page.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: false,
  xFrameOptions: { action: "deny" },
});
