import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createTransport } from "./transport.js";

const has = (field) => (body) => body[field] !== undefined;
const isEmpty = (_body, status) => status === 204;

/** The server's routes. `token` is left out for those that hand one out. */
export function createApi({ serverUrl, token }) {
  const send = createTransport({ serverUrl, token });
  const sendBy = (method) => (url, expectedField, data) =>
    send({ method, url, data, isOurs: has(expectedField) });
  const [post, put] = ["post", "put"].map(sendBy);
  const remove = (url, isOurs = isEmpty) => send({ method: "delete", url, isOurs });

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
    removeMember: (memberId, keep) =>
      remove(`/members/${memberId}${keep ? `?keep=${keep.join(",")}` : ""}`),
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

    pull: ({ since, wait, signal }) =>
      send({
        url: "/sync",
        params: { since: since ?? undefined, wait: wait || undefined },
        holdSeconds: wait,
        signal,
        isOurs: has("cursor"),
      }),

    async push(collection, records, signal) {
      const { method, path } = COLLECTIONS[collection];
      const isOurs = (body) => body.results?.length === records.length;
      const data = { [collection]: records };
      return (await send({ method, url: path, data, signal, isOurs })).results;
    },
  };
}
