import { Axios } from "axios";
import { isTemporary, RefusedError, UnreachableError } from "./errors.js";

const TIMEOUT_MS = 8000;

// Without axios's defaults, which it would copy and check for every request. One of them has a
// browser look up a cookie before it sends. Every status is ours to judge, and none redirects.
// Android refuses a request whose timeout is not a number.
const client = new Axios({ validateStatus: null, maxRedirects: 0, timeout: 0 });

/** Null for what is not JSON, such as a proxy's error page. */
function parseBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Aborts at a deadline of our own, since iOS treats axios's timeout as an idle timer. */
async function requestWithin(limitMs, { signal, ...config }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, limitMs);
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    return await client.request({ ...config, signal: controller.signal });
  } catch (cause) {
    throw new UnreachableError({ cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

/**
 * Returns `send(request)`, which resolves to the answer's body. `isOurs(body, status)` tells a real
 * answer from, say, a Wi-Fi login page with status 200.
 */
export function createTransport({ serverUrl, token }) {
  const headers = {
    "Content-Type": "application/json",
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  return async function send({ isOurs, holdSeconds = 0, data, ...request }) {
    const config = { ...request, baseURL: serverUrl, headers, data: JSON.stringify(data) };
    const response = await requestWithin(TIMEOUT_MS + holdSeconds * 1000, config);
    const { status } = response;
    const body = parseBody(response.data);

    if (status < 300 && isOurs(body ?? {}, status)) return body;
    const hasOurErrorShape = typeof body?.code === "string" && typeof body.message === "string";
    // 501 is our server saying that it sells nothing, which no retry will change.
    if (status >= 400 && hasOurErrorShape && (!isTemporary(status) || status === 501)) {
      throw new RefusedError({ ...body, status });
    }
    const retryAfterMs = Number(response.headers["retry-after"]) * 1000 || 0;
    throw new UnreachableError({ status, retryAfterMs });
  };
}
