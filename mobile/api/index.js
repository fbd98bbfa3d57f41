import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { createTransport } from "./transport.js";

const has = (field) => (body) => body[field] !== undefined;
const isEmpty = (_body, status) => status === 204;

/** The server's routes. `token` is left out for the three that hand one out. */
export function createApi({ serverUrl, token }) {
  const send = createTransport({ serverUrl, token });
  const post = (url, expectedField, data) =>
    send({ method: "post", url, data, isOurs: has(expectedField) });
  const remove = (url, isOurs = isEmpty) => send({ method: "delete", url, isOurs });

  return {
    createHousehold: (details) => post("/households", "token", details),
    join: (details) => post("/join", "token", details),
    recover: (details) => post("/recover", "token", details),

    createInvite: () => post("/invites", "expiresAt"),
    createRecoveryKey: () => post("/recovery-key", "recoveryKey"),
    putBackRecoveryKey: (recoveryKey) =>
      send({
        method: "put",
        url: "/recovery-key",
        data: { recoveryKey },
        isOurs: has("recoveryKey"),
      }),
    removeMember: (memberId) => remove(`/members/${memberId}`),
    deleteHousehold: (householdId) => remove(`/households/${householdId}`),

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
