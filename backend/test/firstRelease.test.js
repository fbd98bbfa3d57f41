import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { describeOnEachDatabase } from "./support/databases.js";
import { newFamily, newSam, Phone } from "./support/phone.js";
import { edit, newDose, newEvent, newMedication, newWeight } from "./support/records.js";
import { DAY, serversPerTest } from "./support/servers.js";

// What a program written from the first release's docs/api.md relies on.

const readSample = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url), "utf8");

/** The example at the top of that page, word for word. */
const EXAMPLE = {
  join: `curl -s localhost:3000/join --json '{"code":"K7QX-M2PD","deviceId":"kitchen-tag","displayName":"Tag"}'`,
  sync: `curl -s localhost:3000/sync -H "Authorization: Bearer $TOKEN"`,
  feed: `curl -s localhost:3000/events -H "Authorization: Bearer $TOKEN" \\
    --json '{"events":[{"id":"'$(uuidgen)'","petId":"'$PET'","fedAt":"'$(date -u +%FT%TZ)'"}]}'`,
};

/** The fields that the page lists for what is pulled. */
const DOCUMENT = "id updatedAt deletedAt stamps editStamps";
const ENTRY = "id petId revision createdAt deletedAt";
const PULLED = {
  households: `${DOCUMENT} name timeZone createdAt proUntil zoneVersions`,
  members: `${DOCUMENT} displayName role joinedAt removedAt pushToken`,
  pets: `${DOCUMENT} name slots species foodBrand foodName portionAmount portionUnit notes createdAt`,
  medications: `${DOCUMENT} petId name dose times startDate endDate timeVersions`,
  events: `${ENTRY} fedAt kind note slotId mealDate memberId`,
  doses: `${ENTRY} medicationId scheduledAt givenAt givenBy`,
};

describeOnEachDatabase("A program written for the first release", ({ newStorage }) => {
  const start = serversPerTest();

  test("joins and logs a feeding with that release's curl lines", async () => {
    const server = await start((await newStorage()).options);
    const sam = await newSam(server);
    const [milo, code] = [await sam.addPet(), await sam.invite()];
    async function run(line, variables) {
      const command = line.replace("localhost:3000", server.url).replace("K7QX-M2PD", code);
      const script = `uuidgen() { echo ${randomUUID()}; }; ${command}`;
      const env = { PATH: process.env.PATH, ...variables };
      return JSON.parse((await promisify(execFile)("sh", ["-c", script], { env })).stdout);
    }

    const { token: TOKEN, memberId } = await run(EXAMPLE.join);
    const { pets } = await run(EXAMPLE.sync, { TOKEN });
    const { results } = await run(EXAMPLE.feed, { TOKEN, PET: pets[0].id });
    expect(results).toEqual([{ id: expect.any(String), status: 200 }]);
    expect((await sam.pull()).events).toMatchObject([{ petId: milo.id, memberId, kind: "fed" }]);
  });

  test("finds every field that it was promised, and takes nothing new for a feeding or a dose", async () => {
    const { sam, milo } = await newFamily(await start((await newStorage()).options));
    await sam.buyPro();
    const pills = await sam.save("medications", newMedication(milo));
    await sam.saveAll("events", [newEvent(milo), newEvent(milo, { kind: "treat" })]);
    await sam.save("doses", newDose(pills));
    await sam.save("withheldDoses", newDose(pills));
    await sam.save("weights", newWeight(milo));
    await sam.save("medications", edit(pills, { times: ["20:00", "08:00"] }));

    const pulled = await sam.pull();
    for (const [collection, fields] of Object.entries(PULLED)) {
      expect(Object.keys(pulled[collection][0])).toEqual(expect.arrayContaining(fields.split(" ")));
    }
    expect(pulled.medications[0].times).toEqual(["20:00", "08:00"]);
    expect(pulled.events.filter(({ kind }) => kind === "fed")).toHaveLength(1);
    expect(pulled.doses).toHaveLength(1);
  });

  test("changes the times of a medication that it pulled and sends back whole", async () => {
    const { sam, milo } = await newFamily(await start((await newStorage()).options));
    await sam.buyPro();
    const { id } = await sam.save("medications", newMedication(milo));
    const pulled = await sam.find("medications", id);
    await sam.save("medications", { ...pulled, times: ["06:15", "14:15", "22:15"] });
    expect((await sam.find("medications", id)).times).toEqual(["06:15", "14:15", "22:15"]);
  });

  test("has its stored entries found by pet and time, and given no amount", async () => {
    const held = JSON.parse(readSample("0001-first-release.json"));
    const { events, doses } = held.records;
    const storage = await newStorage();
    await storage.run(readSample("0001-first-release.sql"));
    const now = () => Date.parse(held.madeAt) + 10 * DAY;
    const sam = new Phone(await start({ ...storage.options, now }), held.member);

    const { body: recent } = await sam.send("GET", "/sync?recent=1");
    expect(recent.events).toEqual(events.filter((one) => one.kind === "fed" && !one.deletedAt));
    const { body: older } = await sam.send("GET", `/sync?older=${recent.older}`);
    expect(new Set([...older.events, ...older.doses])).toEqual(new Set([...events, ...doses]));

    const revised = await sam.save("doses", { ...doses[0], givenBy: undefined, revision: 1 });
    expect(await sam.find("doses", revised.id)).toEqual({ ...doses[0], revision: 1 });
  });
});
