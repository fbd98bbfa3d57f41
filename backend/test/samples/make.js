// Writes the sample of the server's present format. It never replaces one.
import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startServer } from "../../src/server.js";
import { sqliteStorage } from "../support/databases.js";
import { newFamily } from "../support/phone.js";
import * as make from "../support/records.js";

async function addVersion2Records(sam, milo) {
  const servings = [{ food: "Tuna", amount: 0.5, unit: "can" }];
  const slots = [
    { id: milo.slots[0].id, dayTimes: { 6: "09:30" }, servings },
    { ...make.newSlot("Lunch", "12:30"), days: [1, 2, 3, 4, 5], automatic: true },
    { ...make.newSlot("Bone", "15:00"), everyDays: 10 },
  ];
  const away = [{ from: "2027-04-01", until: "2027-04-08" }];
  await sam.save("pets", make.edit(milo, { slots, away, vetName: "Dr Okafor" }));
  await sam.addPet({ name: "Pip", archivedAt: make.DELETED_AT });
  await sam.save("events", make.newEvent(milo, { kind: "treat", fedBy: "Grandma" }));
  await sam.save("weights", make.newWeight(milo));
  const drops = await sam.save("medications", make.newMedication(milo, { name: "Drops" }));
  await sam.save("withheldDoses", make.newDose(drops, { note: "Not eating" }));
  await sam.addMember("Kim", "2027-04-08");
  await sam.addDevice();
  await sam.addButton();
}

async function liveALittle(server) {
  const { DELETED_AT: deletedAt, edit, newEvent } = make;
  const { sam, alex, milo } = await newFamily(server);
  const [breakfast, dinner] = milo.slots;
  await sam.buyPro();
  const home = { name: "Zoë's flat", timeZone: "Europe/Berlin" };
  await sam.save("households", edit({ id: sam.householdId }, home));
  const slots = [{ id: dinner.id, timeOfDay: "18:30" }];
  await sam.save("pets", edit(milo, { portionAmount: 1.5, notes: 'Eats "fast" 🐶', slots }));
  await sam.save("pets", edit(await sam.addPet({ name: "Luna", species: "cat" }), { deletedAt }));
  await sam.save("doses", make.newDose(await sam.save("medications", make.newMedication(milo))));
  const rule = { quietStart: "22:00", quietEnd: "06:00", recipientIds: [sam.memberId] };
  await sam.save("reminderRules", make.newRule(breakfast, { leadMinutes: 10, ...rule }));

  const moved = await alex.save("events", newEvent(milo, { fedAt: "2027-02-28T17:00Z" }));
  await alex.save("events", {
    ...moved,
    fedAt: "2027-03-01T06:40Z",
    revision: 1,
    appetite: "some",
  });
  await sam.save("events", newEvent(milo, { kind: "skipped", slotId: dinner.id, note: "Fasting" }));
  await sam.save("events", newEvent(milo, { deletedAt }));
  await addVersion2Records(sam, milo);
  await sam.remove(alex);

  const secrets = { inviteCode: await sam.invite(), recoveryKey: await sam.recoveryKey() };
  const { cursor, serverTime, changeIds, hasMore, progress, reset, apiVersion, ...records } =
    await sam.pull();
  const [member, removedMember] = [sam, alex].map(({ server, ...session }) => session);
  changeIds.sort();
  return { madeAt: serverTime, member, removedMember, ...secrets, cursor, changeIds, records };
}

async function toSql(storage) {
  const literal = (value) =>
    typeof value === "string" ? `'${value.replaceAll("'", "''")}'` : String(value);
  const lines = [];
  for (const { type, name, sql } of await storage.query("select * from sqlite_master")) {
    if (sql) lines.push(`${sql};`);
    for (const row of type === "table" ? await storage.query(`select * from "${name}"`) : []) {
      lines.push(`insert into "${name}" values (${Object.values(row).map(literal).join(", ")});`);
    }
  }
  const heading = "-- A made-up household, as this format stored it. For SQLite and PostgreSQL.";
  return [heading, "begin;", ...lines, "commit;", ""].join("\n");
}

const storage = sqliteStorage(mkdtempSync(path.join(tmpdir(), "sample-")));
let time = Date.parse("2027-03-01T05:00Z");
const now = () => (time += 60_000);
const server = await startServer({ port: 0, billing: "local", now, ...storage.options });
const held = await liveALittle(server).finally(server.close);

const [{ format }] = await storage.query("select max(name) as format from kysely_migration");
const write = (name, text) => writeFileSync(new URL(name, import.meta.url), text, { flag: "wx" });
write(`${format}.sql`, await toSql(storage));
write(`${format}.json`, JSON.stringify(held));
await storage.remove();
