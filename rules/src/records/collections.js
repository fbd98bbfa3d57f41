/**
 * What a household shares, in the order in which records depend on each other.
 *
 * A document is edited in place and merges by field (`documents.js`).
 * An entry is a line of a log, which only its author may revise (`entries.js`).
 */
export const COLLECTIONS = {
  households: { type: "document", method: "patch", path: "/households" },
  members: { type: "document", method: "patch", path: "/members" },
  pets: { type: "document", method: "post", path: "/pets" },
  medications: { type: "document", method: "post", path: "/medications" },
  reminderRules: { type: "document", method: "post", path: "/reminder-rules" },
  events: { type: "entry", method: "post", path: "/events", time: "fedAt", author: "memberId" },
  doses: { type: "entry", method: "post", path: "/doses", time: "givenAt", author: "givenBy" },
};

const namesOf = (type) =>
  Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].type === type);

export const DOCUMENT_COLLECTIONS = namesOf("document");
export const ENTRY_COLLECTIONS = namesOf("entry");
