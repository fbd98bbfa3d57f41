import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { doseAt } from "../doing.js";
import { viewOf } from "../seeing.js";

/** What people do in the app. Each action takes a phone, and tells the ledger once it is saved. */
export function createActions({ random, ledger }) {
  const text = () => random.id().slice(0, 8);
  const someTime = (phone) => phone.now() - random.below(70 * millisecondsInDay);
  // The ledger knows an edit by its value, so no slot is given one time twice.
  let timesMade = 0;
  const timeIn = (hour) => `${hour}:${String(timesMade++ % 60).padStart(2, "0")}`;

  const withOneOf = (list) => (action) => (phone) => {
    const chosen = random.pick(viewOf(phone)[list]);
    return chosen && action(phone, chosen);
  };
  const [withPet, withMedication] = ["pets", "medications"].map(withOneOf);

  const logging =
    (collection, action) =>
    async (...details) =>
      ledger.noteEntries(collection, await action(...details));

  const withOwnEntry = (collection, action) => (phone) => {
    const entry = random.pick(ledger.entriesOf(viewOf(phone).me.id, collection).slice(-4));
    return entry && logging(collection, action)(phone, entry);
  };

  const feed = withPet(
    logging("events", (phone, pet) => phone.feedings.log([{ pet, at: someTime(phone) }])),
  );
  const treat = withPet(
    logging("events", (phone, pet) =>
      phone.feedings.treat({ pet, at: someTime(phone), fedBy: text() }),
    ),
  );
  const weigh = withPet(
    logging("weights", (phone, { id }) => {
      const weight = { amount: 1 + random.below(40), unit: "kg" };
      const weighedAt = toIso(someTime(phone));
      return phone.queueing.addEntries("weights", [{ petId: id, weighedAt, ...weight }]);
    }),
  );
  const give = withMedication(
    logging("doses", (phone, medication) => {
      const at = someTime(phone);
      return phone.doses.log([{ medication, dose: doseAt(phone, medication, at), at }]);
    }),
  );
  const withhold = withMedication(
    logging("withheldDoses", (phone, medication) =>
      phone.doses.withhold(doseAt(phone, medication, someTime(phone)), text()),
    ),
  );

  const annotate = withOwnEntry("events", (phone, entry) =>
    phone.feedings.revise(entry, { note: text() }),
  );
  const move = withOwnEntry("events", (phone, entry) =>
    phone.feedings.revise(entry, { at: someTime(phone) }),
  );
  const moveGiving = withOwnEntry("doses", (phone, entry) =>
    phone.doses.revise(entry, { at: someTime(phone) }),
  );
  const undo = (collection) =>
    withOwnEntry(collection, (phone, entry) => phone.queueing.removeEntries(collection, [entry]));

  async function edit(phone, collection, change) {
    const shown = viewOf(phone);
    const [record] = await phone.queueing.editDocuments(collection, [change]);
    ledger.noteEdit(shown, record);
  }

  const rename = (phone) =>
    edit(phone, "members", { id: viewOf(phone).me.id, displayName: text() });

  const newSlot = (hour) => ({ id: random.id(), label: text(), timeOfDay: timeIn(hour) });
  const addPet = (phone) =>
    edit(phone, "pets", { id: random.id(), name: text(), slots: ["07", "18"].map(newSlot) });
  const editPet = (...fields) =>
    withPet((phone, { id }) => edit(phone, "pets", { id, [random.pick(fields)]: text() }));
  const editSlot = (changeFor) =>
    withPet((phone, pet) => {
      const slot = random.pick(pet.slots);
      return edit(phone, "pets", { id: pet.id, slots: [{ id: slot.id, ...changeFor(slot) }] });
    });
  const newTime = ({ timeOfDay }) => ({ timeOfDay: timeIn(timeOfDay.slice(0, 2)) });
  const newServings = () => ({ servings: [{ food: text(), amount: 1, unit: "can" }] });
  // So few in all that no pet can pass its limit of meals.
  const spareHours = ["10", "12", "14", "16"];
  const addSlot = withPet((phone, { id }) => {
    const hour = spareHours.pop();
    return hour && edit(phone, "pets", { id, slots: [newSlot(hour)] });
  });
  const deletePet = withPet((phone, { id }) =>
    edit(phone, "pets", { id, deletedAt: toIso(phone.now()) }),
  );

  const addMedication = withPet((phone, pet) => {
    const course = { petId: pet.id, name: text(), dose: text(), startDate: "2026-10-01" };
    const slots = [{ id: random.id(), timeOfDay: timeIn("08") }];
    return edit(phone, "medications", { id: random.id(), ...course, slots });
  });
  const editMedication = withMedication((phone, { id, slots: [slot] }) => {
    const change = random.pick([{ dose: text() }, { slots: [{ id: slot.id, ...newTime(slot) }] }]);
    return edit(phone, "medications", { id, ...change });
  });

  const FOR_OWNERS = { isForOwners: true };
  const NEW = { isNew: true };
  const everyAction = [
    [10, feed],
    [3, annotate],
    [4, move],
    [2, undo("events")],
    [1, rename],
    [1, treat, NEW],
    [2, weigh, NEW],
    [2, give, NEW],
    [1, withhold, NEW],
    [1, moveGiving, NEW],
    [1, undo("weights"), NEW],
    [2, addPet, FOR_OWNERS],
    [7, editPet("notes", "foodBrand"), FOR_OWNERS],
    [1, editSlot(() => ({ label: text() })), FOR_OWNERS],
    [2, editSlot(newTime), FOR_OWNERS],
    [1, addSlot, FOR_OWNERS],
    [1, deletePet, FOR_OWNERS],
    [1, editPet("vetName"), { ...FOR_OWNERS, ...NEW }],
    [1, editSlot(newServings), { ...FOR_OWNERS, ...NEW }],
    [2, addMedication, { ...FOR_OWNERS, ...NEW }],
    [2, editMedication, { ...FOR_OWNERS, ...NEW }],
  ];

  return {
    addPet,
    /** The `[weight, action]` pairs that a phone's release and its user allow. */
    openTo: (phone, { isSitter }) =>
      everyAction.filter(([, , { isForOwners, isNew } = {}]) => {
        return !(isForOwners && isSitter) && !(isNew && phone.app);
      }),
  };
}
