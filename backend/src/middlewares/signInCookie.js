import cookie from "cookie";

// Safari clears what a site's scripts have stored after seven days without a visit. It keeps a
// cookie that the server set, so each household's token is also kept in one.

export const RESUME_PATH = "/resume";

/** Well over a phone's ten households, since the cookies of former ones stay until they are read. */
const COOKIES_READ = 50;
const PREFIX = "household-";
const NAME = new RegExp(`^${PREFIX}([\\da-f-]{36})$`);
/** The longest that browsers allow. The app renews the cookie whenever it opens. */
const LIFETIME_MS = 400 * 24 * 60 * 60 * 1000;

function optionsFor(req) {
  // The origin tells of HTTPS also behind a proxy that the server has not been told to trust.
  const secure = req.secure || Boolean(req.headers.origin?.startsWith("https:"));
  return { httpOnly: true, sameSite: "strict", path: RESUME_PATH, secure };
}

export function setCookie(res, { householdId, token }) {
  res.cookie(PREFIX + householdId, token, { ...optionsFor(res.req), maxAge: LIFETIME_MS });
}

export function clearCookie(res, householdId) {
  res.clearCookie(PREFIX + householdId, optionsFor(res.req));
}

/** Each `{ householdId, token }` that the browser sent. Browsers send the newest last. */
export function readCookies(req) {
  return Object.entries(cookie.parse(req.headers.cookie ?? ""))
    .map(([name, token]) => ({ householdId: NAME.exec(name)?.[1], token }))
    .filter(({ householdId }) => householdId)
    .slice(-COOKIES_READ);
}
