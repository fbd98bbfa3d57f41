import { toIso } from "@pet-feeding-log/rules/time/dates";
import { millisecondsInDay } from "date-fns/constants";
import { FORMAT_VERSION } from "../store/layout.js";
import { isHistoryWhole } from "../store/reading.js";
import { addMedication, buyPro, doseAt, editPet, feed, sync, weigh } from "./doing.js";
import { SERVER_URL as serverUrl } from "./line.js";
import { loadReleasedApp, startReleasedServer } from "./released.js";
import {
  entriesOf,
  eventually,
  failuresOf,
  logOf,
  outboxOf,
  petOf,
  troubleOf,
  viewOf,
} from "./seeing.js";
import { setUpWorld } from "./world.js";

const app = await loadReleasedApp();
const daysAgo = (days) => Date.now() - days * millisecondsInDay;

describe("an app that is newer than its server", () => {
  const world = setUpWorld({ startFirst: startReleasedServer });

  test("says to update the server, keeps all pending, and sends it whole afterwards", async () => {
    const sam = await world.relaunch(await world.founder({ app }));
    await editPet(sam, { vetName: "Dr Rao" });
    await sam.feedings.log([{ pet: petOf(sam), at: Date.now(), fedBy: "Grandma" }]);
    await weigh(sam);
    await expect(sync(sam)).rejects.toMatchObject({ trouble: "updateServer" });
    sam.engine.start();
    await eventually(() => expect(troubleOf(sam)).toBe("updateServer"));
    expect([outboxOf(sam).length, failuresOf(sam)]).toEqual([3, []]);
    const released = await world.newPhone({ app, keychain: sam.keychain });
    await sync(released);
    expect(await logOf(released)).toEqual([]);

    await world.server.restart();
    await eventually(() => expect([outboxOf(sam), troubleOf(sam)]).toEqual([[], null]));
    const server = await world.askServer(sam);
    expect(petOf(server).vetName).toBe("Dr Rao");
    expect(await logOf(server)).toMatchObject([{ fedBy: "Grandma" }]);
    expect(await entriesOf(server, "weights")).toHaveLength(1);
  });

  test("is told the same when it creates or joins a household", async () => {
    const { code } = await (await world.founder({ app })).membership.invite();
    const { membership } = await world.newPhone();
    const details = { serverUrl, displayName: "Alex", timeZone: "UTC", code };
    await expect(membership.create(details)).rejects.toMatchObject({ trouble: "updateServer" });
    await expect(membership.join(details)).rejects.toMatchObject({ trouble: "updateServer" });
  });
});

describe("a phone with the released app", () => {
  const world = setUpWorld();

  /** Sam's cursor has passed what Alex logged in the collections that the release does not know. */
  async function skipNewCollections() {
    const { sam, alex } = await world.couple({ app });
    await buyPro(alex);
    const medication = await addMedication(alex, { startDate: toIso(daysAgo(90)).slice(0, 10) });
    await alex.doses.withhold(doseAt(alex, medication, Date.now()), "Vomited");
    await Promise.all([0, 40].map((days) => weigh(alex, { at: daysAgo(days) })));
    await sync(alex, sam);
    expect(await entriesOf(sam, "weights")).toEqual([]);
    return { sam, alex };
  }

  test("erases no new field when it edits a pet or its own feeding", async () => {
    const { sam, alex } = await world.couple({ app });
    const [breakfast] = petOf(alex).slots;
    const servings = [{ food: "Wet", amount: 1, unit: "pouch" }];
    await editPet(alex, { vetName: "Dr Rao", slots: [{ id: breakfast.id, servings }] });
    const tablet = await world.newPhone({ keychain: sam.keychain });
    await sync(alex, tablet);
    const [event] = await tablet.feedings.log([
      { pet: petOf(tablet), at: daysAgo(1), fedBy: "Jo" },
    ]);
    await sync(tablet, sam);

    await editPet(sam, { notes: "Shy", slots: [{ id: breakfast.id, timeOfDay: "08:00" }] });
    await sam.feedings.revise(event, { note: "Slowly" });
    await sync(sam, alex);
    expect(petOf(alex)).toMatchObject({
      notes: "Shy",
      vetName: "Dr Rao",
      slots: [{ timeOfDay: "08:00", servings }, {}],
    });
    expect(await logOf(alex)).toMatchObject([{ note: "Slowly", fedBy: "Jo" }]);
  });

  test("fetches what it had skipped once it is updated, and sends what was unsent", async () => {
    const { sam, alex } = await skipNewCollections();
    await feed(sam);
    const [{ id }] = viewOf(sam).medications;
    await sam.queueing.editDocuments("medications", [{ id, times: ["08:00", "20:00"] }]);

    const updated = await world.relaunch(sam);
    expect(isHistoryWhole(updated.store.getState())).toBe(false);
    updated.engine.start();
    await eventually(() => expect(isHistoryWhole(updated.store.getState())).toBe(true));
    await sync(updated, alex);
    expect(await entriesOf(updated, "weights")).toHaveLength(2);
    expect(await entriesOf(updated, "withheldDoses")).toHaveLength(1);
    expect(viewOf(alex).medications).toMatchObject([{ times: ["08:00", "20:00"] }]);
    expect(await logOf(alex)).toHaveLength(1);
    await world.expectEqualToServer(updated, alex);
  });

  test("loses nothing when it is killed at any point of its first run after the update", async () => {
    const { sam } = await skipNewCollections();
    await feed(sam);
    for (const survivor of await world.killedAtEveryKey(sam, sync)) {
      expect(await logOf(survivor)).toHaveLength(1);
      await sync(survivor);
      expect(survivor.store.getState().format).toBe(FORMAT_VERSION);
      expect(await entriesOf(survivor, "weights")).toHaveLength(2);
      await world.expectEqualToServer(survivor);
    }
  });
});
