import { API_VERSION } from "@pet-feeding-log/rules/records/collections";
import { Axios } from "axios";
import { isTemporary, RefusedError, UnreachableError } from "./errors.js";

/** How long the server may be silent. An answer that is still arriving is not silence. */
const SILENCE_MS = 8000;
/** A body takes time to send, and nothing reliable reports its progress. This is 32 kbit/s. */
const SLOWEST_CHARACTERS_A_SECOND = 4000;
const LONGEST_DOWNLOAD_MS = 5 * 60_000;

/** A server of version 1 refuses this type outright. It would strip new fields from plain JSON. */
const BODY_TYPE = `application/vnd.pet-feeding-log.v${API_VERSION}+json`;

/** Version 1 sends no `Api-Version`, so it is known by the refusals that it gives this app. */
const REFUSALS_OF_VERSION_1 = [
  "The body must be a JSON object, sent as application/json",
  "This phone is not signed in to a household on this server",
  "You are no longer a member of this household",
  "This household has been deleted",
  "There is nothing at this address",
];

const UPDATES = { update_app: "updateApp", update_server: "updateServer" };

// This leaves out axios's defaults, which it would copy and check for every request. Without
// `withCredentials: false`, a phone would also keep its sign-in among the system's cookies.
const client = new Axios({ validateStatus: null, maxRedirects: 0, withCredentials: false });

/** Empty for what is not JSON, such as a proxy's error page. */
function parseBody(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** Gives up after `limitMs` with no answer, or once a long answer has stopped arriving. */
async function requestWithin(limitMs, { signal, mayBeLong, ...config }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, limitMs);
  function onDownloadProgress() {
    clearTimeout(timer);
    timer &&= setTimeout(abort, SILENCE_MS);
  }
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    return await client.request({
      ...config,
      ...(mayBeLong && { onDownloadProgress }),
      signal: controller.signal,
      // Android stops our timer in the background, where only this native one still fires.
      timeout: limitMs + (mayBeLong ? LONGEST_DOWNLOAD_MS : 0),
    });
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener("abort", abort);
  }
}

/** Phones follow redirects by themselves, and iOS drops the token when it does. */
function wasRedirected({ request: { responseURL }, config }) {
  const withoutQuery = (url) => new URL(url).href.split("?")[0];
  return Boolean(responseURL) && withoutQuery(responseURL) !== withoutQuery(client.getUri(config));
}

/** The error for an answer that is not the one that was asked for. */
function errorOf(response, body) {
  const { status, headers } = response;
  const retryAfterMs = Number(headers["retry-after"]) * 1000 || 0;
  const unusable = (trouble) => new UnreachableError({ trouble, status, retryAfterMs });

  if (!headers["api-version"]) {
    if (REFUSALS_OF_VERSION_1.includes(body.message)) return unusable("updateServer");
    // A gateway answers with a 5xx of its own when the server behind it is down.
    return unusable(status >= 500 ? "unreachable" : "notOurs");
  }
  if (isTemporary(status)) return unusable("serverError");
  if (status === 426) return unusable(UPDATES[body.code]);
  const isMisaddressed = body.code === "not_found" || wasRedirected(response);
  if (status < 400 || !body.code || isMisaddressed) return unusable("notOurs");
  return new RefusedError({ ...body, status });
}

/**
 * Returns `send(request)`, which resolves to the answer's body. `isOurs(body, status)` tells a real
 * answer from, say, a Wi-Fi login page with status 200. `isOnline` asks the device for its network.
 */
export function createTransport({ serverUrl, token, isOnline = async () => true }) {
  const headers = {
    "Api-Version": String(API_VERSION),
    "Content-Type": BODY_TYPE,
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  return async function send({ isOurs, holdSeconds = 0, data: content, ...request }) {
    const data = JSON.stringify(content);
    const uploadSeconds = Math.floor((data?.length ?? 0) / SLOWEST_CHARACTERS_A_SECOND);
    const limitMs = SILENCE_MS + (holdSeconds + uploadSeconds) * 1000;
    const config = { ...request, baseURL: serverUrl, headers, data };
    const response = await requestWithin(limitMs, config).catch(async (cause) => {
      throw new UnreachableError({
        trouble: (await isOnline()) ? "unreachable" : "offline",
        cause,
      });
    });

    const body = parseBody(response.data);
    if (response.status < 300 && isOurs(body, response.status)) return body;
    throw errorOf(response, body);
  };
}
