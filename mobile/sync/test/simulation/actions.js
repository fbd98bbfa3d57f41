import { millisecondsInDay } from "date-fns/constants";
import { viewOf } from "../world.js";

/** What people do in the app, as `[weight, action(phone)]`. Each tells the ledger once it is saved. */
export function createActions({ random, ledger }) {
  const text = () => random.id().slice(0, 8);
  const someTime = (phone) => phone.now() - random.below(70 * millisecondsInDay);
  const timeIn = (hour) => `${hour}:${10 + random.below(50)}`;

  const withPet = (action) => (phone) => {
    const pet = random.pick(viewOf(phone).pets);
    return pet && action(phone, pet);
  };

  const withOwnEntry = (action) => async (phone) => {
    const entry = random.pick(ledger.entriesOf(viewOf(phone).me.id).slice(-4));
    if (entry) ledger.noteEntries(await action(phone, entry));
  };

  async function edit(phone, collection, change) {
    const { id } = viewOf(phone).me;
    const [record] = await phone.queueing.editDocuments(collection, [change]);
    ledger.noteEdit(id, record);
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

  function addPet(phone) {
    const slots = ["07", "18"].map((hour) => ({
      id: random.id(),
      label: text(),
      timeOfDay: timeIn(hour),
    }));
    return edit(phone, "pets", { id: random.id(), name: text(), slots });
  }
  const editPet = withPet((phone, { id }) =>
    edit(phone, "pets", { id, [random.pick(["notes", "foodBrand"])]: text() }),
  );
  const editSlot = withPet((phone, pet) => {
    const { id, timeOfDay } = random.pick(pet.slots);
    const change = random.pick([{ label: text() }, { timeOfDay: timeIn(timeOfDay.slice(0, 2)) }]);
    return edit(phone, "pets", { id: pet.id, slots: [{ id, ...change }] });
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
    ofOwner: [...ofSitter, [2, addPet], [7, editPet], [3, editSlot], [1, deletePet]],
  };
}
