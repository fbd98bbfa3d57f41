import { createApi as createHttpApi } from "../api/index.js";
import { createDoses } from "./actions/doses.js";
import { createFeedings } from "./actions/feedings.js";
import { createMembership } from "./actions/membership.js";
import { backOff } from "./backoff.js";
import { serverTimeAt, wrongClockOffset } from "./clock.js";
import { createEngine } from "./engine.js";
import { createRecoveryKey } from "./recoveryKey.js";
import { createSession } from "./session.js";
import { createQueueing } from "./store/outbox.js";
import { createStore } from "./store/store.js";

/**
 * One household on one phone, without its screens. Call `session.open()` first, then `engine.start()`.
 * `storage` is described in `store/layout.js`; `keychain` has `read`, `write` and `clear`.
 * With `untilDrawn`, a change is shown before it is sent, so that sending never delays the screen.
 */
export function createClient({
  storage,
  keychain,
  newId,
  now = Date.now,
  isOnline,
  createApi: createAnyApi = createHttpApi,
  retryDelay = backOff,
  untilDrawn,
}) {
  const createApi = (server) => createAnyApi({ ...server, isOnline });
  const store = createStore(storage);
  const session = createSession({ store, keychain, createApi, now });
  const recoveryKey = createRecoveryKey({ store, session });
  const engine = createEngine({ store, session, recoveryKey, now, newId, retryDelay, untilDrawn });
  const queueing = createQueueing({ store, now, newId });
  const feedings = createFeedings({ store, engine, queueing, now });
  const doses = createDoses({ store, engine, queueing, now });
  const membership = {
    ...createMembership({ store, session, engine, queueing, createApi, newId }),
    getRecoveryKey: recoveryKey.get,
    replaceRecoveryKey: recoveryKey.replace,
  };

  return {
    store,
    session,
    engine,
    queueing,
    feedings,
    doses,
    membership,
    now,
    newId,
    /** The server's clock decides invites and Pro. */
    serverNow: () => serverTimeAt(store.getState().position, now()),
    /** How far the server's clock is ahead of this phone's, or null unless this one is wrong. */
    knownClockOffset: () => wrongClockOffset(store.getState().position, now()),
  };
}
