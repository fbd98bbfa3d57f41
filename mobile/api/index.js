import {
  API_VERSION,
  COLLECTIONS,
  ENTRY_COLLECTIONS,
} from "@pet-feeding-log/rules/records/collections";
import { UnreachableError } from "./errors.js";
import { createTransport } from "./transport.js";

export const PULLED_LISTS = [...Object.keys(COLLECTIONS), "changeIds"];

const has = (field) => (body) => body[field] !== undefined;
const isEmpty = (_body, status) => status === 204;

/** The server's routes. `token` is left out for those that hand one out. */
export function createApi({ serverUrl, token, isOnline }) {
  const send = createTransport({ serverUrl, token, isOnline });
  const sendBy = (method) => (url, expectedField, data) =>
    send({ method, url, data, isOurs: has(expectedField) });
  const [post, put] = ["post", "put"].map(sendBy);
  const remove = (url, isOurs = isEmpty) => send({ method: "delete", url, isOurs });

  /** An answer of another version may lack or hold what this app would lose, so none of it is used. */
  async function getRecords(params, expectedLists, signal) {
    const isOurs = (body) => body.serverTime !== undefined;
    const request = { url: "/sync", params, holdSeconds: params.wait, mayBeLong: true };
    const answer = await send({ ...request, signal, isOurs });
    const { apiVersion = 1 } = answer;
    if (apiVersion !== API_VERSION) {
      throw new UnreachableError({
        trouble: apiVersion < API_VERSION ? "updateServer" : "updateApp",
      });
    }
    if (expectedLists.every((list) => Array.isArray(answer[list]))) return answer;
    throw new UnreachableError({ trouble: "notOurs" });
  }

  return {
    createHousehold: (details) => post("/households", "token", details),
    join: (details) => post("/join", "token", details),
    recover: (details) => post("/recover", "token", details),
    addDevice: (details) => post("/devices", "token", details),
    resume: () => post("/resume", "sessions"),
    renewCookie: () => send({ method: "put", url: "/resume", isOurs: isEmpty }),

    createInvite: (accessUntil) => post("/invites", "expiresAt", { accessUntil }),
    checkInvite: (code) => post("/invites/check", "isOurs", { code }),
    createRecoveryKey: () => post("/recovery-key", "recoveryKey"),
    putBackRecoveryKey: (recoveryKey) => put("/recovery-key", "recoveryKey", { recoveryKey }),
    removeMember: (memberId, keep, removedAt) =>
      send({
        method: "delete",
        url: `/members/${memberId}`,
        params: { keep: keep?.join(","), removedAt },
        isOurs: isEmpty,
      }),
    moveLastDay: (memberId, accessUntil) =>
      put(`/members/${memberId}/access`, "accessUntil", { accessUntil }),
    deleteHousehold: (householdId) => remove(`/households/${householdId}`),

    createDeviceLink: () => post("/device-links", "expiresAt"),
    listDevices: () => send({ url: "/devices", isOurs: has("devices") }),
    signOutDevice: (id) => remove(`/devices/${id}`),

    connectButton: (name) => post("/buttons", "token", { name }),
    listButtons: () => send({ url: "/buttons", isOurs: has("buttons") }),
    revokeButton: (id) => remove(`/buttons/${id}`),

    getOffer: () => send({ url: "/billing", isOurs: has("mode") }),
    purchase: () => post("/billing/purchase", "proUntil"),
    restorePurchase: () => post("/billing/restore", "proUntil"),
    endPurchase: () => remove("/billing/purchase", has("proUntil")),

    /** What changed `since` a cursor. With none, it gives everything, or only what is `recent`. */
    pull: ({ since, recent, wait, signal }) =>
      getRecords({ since, recent: recent && 1, wait: wait || undefined }, PULLED_LISTS, signal),
    pullOlder: (older, signal) => getRecords({ older }, ENTRY_COLLECTIONS, signal),

    async push(collection, records, signal) {
      const { method, path } = COLLECTIONS[collection];
      const isOurs = (body) => body.results?.length === records.length;
      const data = { [collection]: records };
      return (await send({ method, url: path, data, signal, isOurs })).results;
    },
  };
}
