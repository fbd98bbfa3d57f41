const FIELDS = [
  "name",
  "notes",
  "foodBrand",
  "vetName",
  "dose",
  "displayName",
  "label",
  "timeOfDay",
  "servings",
];

/** "id field" → value, for a document or an edit, and for its slots. */
function valuesOf(record) {
  const own = FIELDS.filter((field) => field in record);
  return [
    ...own.map((field) => [`${record.id} ${field}`, JSON.stringify(record[field])]),
    ...(record.slots ?? []).flatMap(valuesOf),
  ];
}

const valuesIn = ({ pets, medications, members }) =>
  new Map([...pets, ...medications, ...members].flatMap(valuesOf));

/** The edits of pets, medications and members that users were told are saved. */
export function createEditLedger() {
  const edits = new Map();
  const accepted = new Set();
  const deletedPets = new Set();
  /** A medication goes with its pet. */
  const petIdsOfMedications = new Map();
  /** "id field" → each `{ documentId, memberId, value, isReplaced }` given to it, oldest first. */
  const histories = new Map();
  /** "id field" → the value that reached the server last, not counting repeats. */
  const lastArrived = new Map();

  function noteValue(key, given) {
    histories.set(key, [...(histories.get(key) ?? []), given]);
  }

  return {
    isPetDeleted: (id) => deletedPets.has(id),

    /** How many names the member had been given before this one. */
    rankOfName: ({ id, displayName }) =>
      histories
        .get(`${id} displayName`)
        .findIndex(({ value }) => value === JSON.stringify(displayName)),

    /** An edit replaces the value that its phone showed, and its member's own earlier ones. */
    noteEdit(view, record) {
      const memberId = view.me.id;
      const shown = valuesIn(view);
      edits.set(record.changeId, { memberId, record });
      if (record.petId) petIdsOfMedications.set(record.id, record.petId);
      if (record.deletedAt) deletedPets.add(record.id);
      for (const [key, value] of valuesOf(record)) {
        for (const earlier of histories.get(key) ?? []) {
          earlier.isReplaced ||= earlier.memberId === memberId || earlier.value === shown.get(key);
        }
        noteValue(key, { documentId: record.id, memberId, value });
      }
    },

    noteJoin(memberId, name) {
      const value = JSON.stringify(name);
      noteValue(`${memberId} displayName`, { documentId: memberId, memberId, value });
      lastArrived.set(`${memberId} displayName`, value);
    },

    noteAccepted(record) {
      if (accepted.has(record.changeId)) return;
      accepted.add(record.changeId);
      valuesOf(record).forEach(([key, value]) => lastArrived.set(key, value));
    },

    expectOutcome(view, { isPresent, wasRestored }) {
      const made = [...edits.values()].filter(({ memberId }) => isPresent(memberId));
      const pets = made
        .filter(({ record }) => record.name && !record.petId)
        .map(({ record }) => record.id);
      const living = pets.filter((id) => !deletedPets.has(id));
      expect(view.pets.map(({ id }) => id).sort()).toEqual(living.sort());

      const held = valuesIn(view);
      for (const [key, history] of histories) {
        const [{ memberId, documentId }] = history;
        const petId = petIdsOfMedications.get(documentId) ?? documentId;
        if (!isPresent(memberId) || deletedPets.has(petId)) continue;
        const standing = history.filter((given) => !given.isReplaced).map(({ value }) => value);
        expect(standing).toContain(held.get(key));
        // After a restore, edits that knew nothing of each other have arrived in two orders.
        if (!wasRestored) expect(held.get(key)).toBe(lastArrived.get(key));
      }
      expect(made.filter(({ record }) => !accepted.has(record.changeId))).toEqual([]);
    },
  };
}
