import { toIso } from "@pet-feeding-log/rules/time/dates";
import { SERVER_LIMITS } from "../src/limits.js";
import { newFamily, outcome } from "./support/phone.js";
import {
  DELETED_AT,
  edit,
  idsOf,
  newDose,
  newEvent,
  newMedication,
  newSlot,
  newWeight,
  times,
} from "./support/records.js";
import { DAY, describeServer, START } from "./support/servers.js";

const daysAgo = (days) => toIso(Date.parse(START) - days * DAY);
const fed = (pet, days, fields) => newEvent(pet, { fedAt: daysAgo(days), slotId: null, ...fields });
const get = async (phone, query) => (await phone.send("GET", `/sync?${query}`)).body;

async function olderPages(phone, older) {
  if (!older) return [];
  const page = await get(phone, `older=${older}`);
  return [page, ...(await olderPages(phone, page.older))];
}

describeServer("Today first", (server) => {
  test("a new household's recent answer is its whole log", async () => {
    const { sam, milo } = await newFamily(server);
    await sam.save("events", fed(milo, 1));
    await sam.save("pets", edit(milo, { name: "Rex" }));
    expect(await get(sam, "recent=1")).toEqual({ ...(await sam.pull()), older: null });
  });

  test("gives four days, and of the rest only each pet's last feeding", async () => {
    const { sam, milo } = await newFamily(server);
    const luna = await sam.addPet({ name: "Luna" });
    const needed = [fed(milo, 0), fed(milo, 4), fed(milo, 1, { deletedAt: DELETED_AT })];
    needed.push(fed(milo, 5), fed(luna, 700));
    const others = [fed(milo, 6), fed(luna, 701), fed(luna, 9, { kind: "treat" })];
    others.push(fed(luna, 10, { deletedAt: DELETED_AT }));
    await sam.saveAll("events", [...needed, ...others]);
    await sam.save("weights", newWeight(milo, { weighedAt: daysAgo(5) }));

    const recent = await get(sam, "recent=1");
    expect(idsOf(recent.events)).toEqual(idsOf(needed));
    expect(recent).toMatchObject({ weights: [], hasMore: false, older: expect.any(String) });
    expect((await sam.pull(recent.cursor)).events).toEqual([]);
  });

  test("gives the last entry of a meal or dose that comes every few days", async () => {
    const { sam } = await newFamily(server);
    await sam.buyPro();
    const mouse = { ...newSlot("Mouse", "18:00"), everyDays: 10 };
    const snake = await sam.addPet({ slots: [mouse] });
    const monthly = { id: newSlot().id, timeOfDay: "08:00", everyDays: 30 };
    const drops = newMedication(snake, { slots: [monthly], times: undefined });
    await sam.save("medications", drops);
    const skip = (days) => fed(snake, days, { kind: "skipped", slotId: mouse.id });
    const given = (days) => newDose(drops, { givenAt: daysAgo(days), scheduledAt: daysAgo(days) });
    const [lastSkip, lastDose] = [skip(8), given(20)];
    await sam.saveAll("events", [lastSkip, skip(18)]);
    await sam.saveAll("doses", [lastDose, given(50)]);

    const recent = await get(sam, "recent=1");
    expect(recent).toMatchObject({ events: [{ id: lastSkip.id }], doses: [{ id: lastDose.id }] });
  });

  test("the rest follows newest first, and with the cursor it misses no change", async () => {
    const { sam, alex, milo } = await newFamily(server);
    // Many share a time, so that a page ends among them.
    const events = times(SERVER_LIMITS.olderEntriesPerPage + 200, (n) => fed(milo, 5 + (n % 7)));
    await sam.saveAll("events", events);
    const recent = await get(alex, "recent=1");
    const moved = await sam.save("events", { ...events[6], fedAt: daysAgo(900), revision: 1 });

    const pages = await olderPages(alex, recent.older);
    const older = pages.flatMap((page) => page.events);
    expect(pages).toHaveLength(2);
    expect(idsOf(older)).toEqual(idsOf(events.filter(({ id }) => id !== moved.id)));
    const order = older.map(({ fedAt }) => fedAt);
    expect(order).toEqual(order.toSorted().reverse());
    expect((await alex.pull(recent.cursor)).events).toMatchObject([moved]);
  });

  test("long notes make shorter pages, in each way of syncing", async () => {
    const { sam, milo } = await newFamily(server);
    const note = "👩‍👩‍👧‍👦".repeat(500);
    const events = times(170, () => fed(milo, 1, { note }));
    for (let at = 0; at < events.length; at += 60) {
      await sam.saveAll("events", events.slice(at, at + 60));
    }

    const recent = await get(sam, "recent=1");
    for (const pages of [
      await sam.pullPages(),
      [recent, ...(await olderPages(sam, recent.older))],
    ]) {
      expect(pages).toHaveLength(2);
      expect(idsOf(pages.flatMap((page) => page.events))).toEqual(idsOf(events));
    }
  });

  test("a token opens only the caller's own household, and only to its members", async () => {
    const [{ sam, alex, milo }, stranger] = [await newFamily(server), await newFamily(server)];
    await sam.save("events", fed(milo, 9));
    const { older } = await get(alex, "recent=1");
    await sam.remove(alex);

    expect((await get(stranger.sam, `older=${older}`)).events).toEqual([]);
    expect(outcome(await alex.send("GET", `/sync?older=${older}`))).toBe("403 member_removed");
    expect(outcome(await alex.send("GET", "/sync?recent=1"))).toBe("403 member_removed");
    expect(outcome(await sam.send("GET", "/sync?older=2027"))).toBe("400 invalid older");
  });
});
