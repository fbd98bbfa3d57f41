// Writes the sample of the phone's present format. It never replaces one.
import { writeFileSync } from "node:fs";
import { startServer } from "../../../../backend/src/server.js";
import { FORMAT_VERSION } from "../../store/layout.js";
import { openPhone } from "../device.js";
import { createDisk } from "../disk.js";
import {
  addMedication,
  addPet,
  buyPro,
  doseAt,
  editPet,
  feed,
  join,
  sync,
  weigh,
} from "../doing.js";
import { createLine, SERVER_URL as serverUrl } from "../line.js";

let time = Date.parse("2026-12-30T12:00Z");
const now = () => (time += 1000);
const at = Date.parse;
const server = await startServer({ port: 0, memory: true, billing: "local", now });
const { createApi } = createLine(() => server.url);
const disk = createDisk();
const sam = await openPhone({ storage: disk.open(), createApi, now });
const alex = await openPhone({ createApi, now });

await sam.membership.create({ serverUrl, displayName: "Sam", timeZone: "UTC" });
await buyPro(sam);
await sync(sam);
const milo = await addPet(sam, "Milo");
const [breakfast, dinner] = milo.slots;
await addPet(sam, "Luna");
await editPet(sam, { slots: [{ id: dinner.id, timeOfDay: "19:00" }] });
const medication = await addMedication(sam, { startDate: "2026-12-30" });
const rule = { id: breakfast.id, slotId: breakfast.id, leadMinutes: 15 };
await sam.queueing.editDocuments("reminderRules", [rule]);
const givenAt = at("2026-12-31T08:05Z");
await sam.doses.log([{ medication, dose: doseAt(sam, medication, givenAt), at: givenAt }]);
await sam.doses.withhold(doseAt(sam, medication, at("2027-01-01T08:00Z")), "Vomited");
await weigh(sam, { at: at("2027-01-01T09:00Z") });

await feed(sam, { at: at("2026-12-31T07:40Z") });
const moved = await feed(sam, { at: at("2026-12-31T18:00Z") });
await sam.feedings.revise(moved, { at: at("2027-01-01T07:35Z"), note: "Ate slowly 🐶" });
await sam.queueing.removeEntries("events", [await feed(sam)]);
await sync(sam);
await join(alex, sam, "Alex");
await feed(alex, { at: at("2027-01-01T18:10Z") });
await sync(alex);

// One change that is refused, then two that are not sent.
time = at("2027-01-02T08:00Z");
await (await sam.session.connect()).endPurchase();
await addPet(sam, "Rex");
await sync(sam);
await editPet(sam, { notes: "No chicken" });
await feed(sam, { at: at("2027-01-02T07:45Z") });
await server.close();

const file = new URL(`format-${FORMAT_VERSION}.json`, import.meta.url);
writeFileSync(file, JSON.stringify(Object.fromEntries([...disk.cells].sort())), { flag: "wx" });
