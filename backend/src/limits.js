/** The limits that only the server needs to know. The product's own are in the rules. */
export const SERVER_LIMITS = {
  bodyBytes: 1024 * 1024,
  changesErasedAtOnce: 1000,
  entriesPerPage: 4000,
  heldSyncsPerPhone: 32,
  /** How far a stamp that a phone reports can be ahead of this clock: about a century. */
  stampLeadMs: 100 * 365 * 86_400_000,
  openInvites: 100,
  /** Of one kind in one household, deleted ones included. */
  documentsEverMade: 2000,
};

export const RATE_LIMITS = {
  perPhonePerMinute: 20_000,
  perAddressPerMinute: 6000,
  wrongCodes: 20,
  wrongCodeMinutes: 15,
};
