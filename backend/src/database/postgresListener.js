import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";

const HEARTBEAT_MS = 10_000;
const RECONNECT_MS = 500;

/**
 * Keeps one connection listening on a channel. Whatever was sent while it was away is lost, so
 * `onListening` is called each time that it comes back. Gives the function that stops it.
 */
export function listen({ connection, channel, onMessage, onListening, logger }) {
  const stopping = new AbortController();

  async function listenUntilLost() {
    const lost = new AbortController();
    const hangUp = () => lost.abort();
    const client = new pg.Client({ ...connection, query_timeout: HEARTBEAT_MS });
    client.on("error", (error) => lost.abort(error));
    client.on("notification", ({ payload }) => onMessage(payload));
    stopping.signal.addEventListener("abort", hangUp);
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      onListening();
      // A connection that dies without a word is only found out by using it.
      for (;;) {
        await sleep(HEARTBEAT_MS, null, { signal: lost.signal });
        await client.query(`listen ${channel}`);
      }
    } catch (error) {
      if (stopping.signal.aborted) return;
      logger.warn({ reason: (error.cause ?? error).message }, "not hearing the other servers");
    } finally {
      stopping.signal.removeEventListener("abort", hangUp);
      await client.end();
    }
  }

  async function keepListening() {
    while (!stopping.signal.aborted) {
      await listenUntilLost();
      await sleep(RECONNECT_MS, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  const running = keepListening();
  return () => {
    stopping.abort();
    return running;
  };
}
