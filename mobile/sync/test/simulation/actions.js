import { millisecondsInDay } from "date-fns/constants";
import { viewOf } from "../seeing.js";

/** What people do in the app, as `[weight, action(phone)]`. Each tells the ledger once saved. */
export function createActions({ random, ledger }) {
  const text = () => random.id().slice(0, 8);
  const someTime = (phone) => phone.now() - random.below(70 * millisecondsInDay);
  // The ledger knows an edit by its value, so no slot is given one time twice.
  let timesMade = 0;
  const timeIn = (hour) => `${hour}:${String(timesMade++ % 60).padStart(2, "0")}`;

  const withPet = (action) => (phone) => {
    const pet = random.pick(viewOf(phone).pets);
    return pet && action(phone, pet);
  };

  const withOwnEntry = (action) => async (phone) => {
    const entry = random.pick(ledger.entriesOf(viewOf(phone).me.id).slice(-4));
    if (entry) ledger.noteEntries(await action(phone, entry));
  };

  async function edit(phone, collection, change) {
    const shown = viewOf(phone);
    const [record] = await phone.queueing.editDocuments(collection, [change]);
    ledger.noteEdit(shown, record);
  }

  const feed = withPet(async (phone, pet) =>
    ledger.noteEntries(await phone.feedings.log([{ pet, at: someTime(phone) }])),
  );
  const annotate = withOwnEntry((phone, entry) => phone.feedings.revise(entry, { note: text() }));
  const move = withOwnEntry((phone, entry) =>
    phone.feedings.revise(entry, { at: someTime(phone) }),
  );
  const undo = withOwnEntry((phone, entry) => phone.queueing.removeEntries("events", [entry]));
  const rename = (phone) =>
    edit(phone, "members", { id: viewOf(phone).me.id, displayName: text() });

  const newSlot = (hour) => ({ id: random.id(), label: text(), timeOfDay: timeIn(hour) });
  const addPet = (phone) =>
    edit(phone, "pets", { id: random.id(), name: text(), slots: ["07", "18"].map(newSlot) });
  const editPet = withPet((phone, { id }) =>
    edit(phone, "pets", { id, [random.pick(["notes", "foodBrand"])]: text() }),
  );
  const editSlot = withPet((phone, pet) => {
    const { id, timeOfDay } = random.pick(pet.slots);
    const change = random.pick([{ label: text() }, { timeOfDay: timeIn(timeOfDay.slice(0, 2)) }]);
    return edit(phone, "pets", { id: pet.id, slots: [{ id, ...change }] });
  });
  // So few in all that no pet can pass its limit of meals.
  const spareHours = ["10", "12", "14", "16"];
  const addSlot = withPet((phone, { id }) => {
    const hour = spareHours.pop();
    return hour && edit(phone, "pets", { id, slots: [newSlot(hour)] });
  });
  const deletePet = withPet((phone, { id }) =>
    edit(phone, "pets", { id, deletedAt: new Date(phone.now()).toISOString() }),
  );

  const ofSitter = [
    [10, feed],
    [3, annotate],
    [4, move],
    [2, undo],
    [1, rename],
  ];
  return {
    addPet,
    ofSitter,
    ofOwner: [...ofSitter, [2, addPet], [7, editPet], [3, editSlot], [1, addSlot], [1, deletePet]],
  };
}
