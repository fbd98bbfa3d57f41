import { LIMITS } from "@pet-feeding-log/rules/limits";
import { describeOnEachDatabase } from "../../../backend/test/support/databases.js";
import { processesPerTest } from "../../../backend/test/support/servers.js";
import { SMALL_DISK } from "../../../backend/test/support/smallDisk.js";
import { feed, sync } from "./doing.js";
import { eventually, failuresOf, logOf, outboxOf, petOf, troubleOf } from "./seeing.js";
import { setUpPhones } from "./world.js";

describeOnEachDatabase("A phone keeps its feedings pending", ({ newStorage, restartDatabase }) => {
  let server;
  const world = setUpPhones(() => server?.url);
  const launch = processesPerTest();
  afterEach(() => restartDatabase());

  async function restart(storage, disk) {
    const stopping = server;
    server = null;
    await stopping.stop("SIGKILL");
    await restartDatabase(disk);
    server = await launch(storage.environment, disk);
  }

  async function expectPending(phone, events) {
    await expect(sync(phone)).rejects.toMatchObject({ name: "UnreachableError", status: 500 });
    phone.engine.start();
    await eventually(() => expect(troubleOf(phone)).toBe("serverError"));
    expect(await logOf(phone)).toHaveLength(events.length);
    expect([outboxOf(phone).length > 0, failuresOf(phone)]).toEqual([true, []]);
  }

  async function expectDelivered(phone, events) {
    await eventually(() => expect([outboxOf(phone), troubleOf(phone)]).toEqual([[], null]));
    const idsOf = (entries) => entries.map(({ id }) => id).sort();
    expect(idsOf(await logOf(await world.askServer(phone)))).toEqual(idsOf(events));
  }

  test("while the server's disk is full, and sends each once when there is room", async () => {
    const storage = await newStorage();
    server = await launch(storage.environment);
    const sam = await world.founder();
    await restart(storage, SMALL_DISK);
    const note = "猫".repeat(LIMITS.note);
    const draft = { petId: petOf(sam).id, kind: "fed", fedAt: new Date().toISOString(), note };
    // It takes more of these to fill one of PostgreSQL's files.
    const count = storage.environment.DATABASE_URL ? 2000 : 800;
    const events = await sam.queueing.addEntries("events", Array(count).fill(draft));
    await expectPending(sam, events);

    await restart(storage);
    await expectDelivered(sam, events);
  });

  test("while the server has lost its database, and sends them when it is back", async () => {
    const storage = await newStorage();
    server = await launch(storage.environment);
    const sam = await world.founder();
    const bringBack = await storage.takeAway();
    const events = [await feed(sam)];
    await expectPending(sam, events);

    await bringBack();
    await restart(storage);
    await expectDelivered(sam, events);
  });
});
