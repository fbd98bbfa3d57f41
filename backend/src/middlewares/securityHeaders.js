import helmet from "helmet";

const SELF = "'self'";
/** Photos never leave the browser, so they are shown and read from these. */
const IN_BROWSER = ["blob:", "data:"];

export const securityHeaders = helmet({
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
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: "deny" },
});
