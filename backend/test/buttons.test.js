import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { promisify } from "node:util";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { describeOnPostgres } from "./support/databases.js";
import { newFamily, newSam, outcome, request } from "./support/phone.js";
import { DELETED_AT, edit, newEvent, newSlot, times } from "./support/records.js";
import { describeServer, serversPerTest } from "./support/servers.js";

const GUIDE = readFileSync(new URL("../../docs/buttons.md", import.meta.url), "utf8");

const press = (button, fields) => button.send("POST", "/feed", fields);
const statusOf = async (button) => (await button.send("GET", "/status")).body;

describeServer("A button", (server) => {
  const setTime = (time) => (server.time = Date.parse(`2027-03-01T${time}Z`));

  /** Sam, Alex, Milo and a button, at 07:40. */
  async function newKitchen() {
    const home = await newFamily(server);
    const button = await home.sam.addButton();
    setTime("07:40");
    return { ...home, button };
  }

  test("logs the open meal under its own name, and takes no member's place", async () => {
    const { sam, alex, milo, button } = await newKitchen();
    await sam.save("pets", edit(milo, { foodName: "Kibble", portionAmount: 1.5 }));
    const held = await alex.hold();
    const { status, body } = await press(button);

    expect(status).toBe(201);
    expect(body.event).toMatchObject({
      fedAt: "2027-03-01T07:40:00.000Z",
      slotId: milo.slots[0].id,
      served: [{ food: "Kibble", amount: 1.5, unit: "cup" }],
      memberId: sam.memberId,
      buttonId: button.id,
      fedBy: "Kitchen button",
    });
    expect((await held.answer).body.events).toEqual([body.event]);
    expect((await alex.pull()).members).toHaveLength(2);
  });

  test("is asked by the guard, until any member removes the entry or it insists", async () => {
    const { alex, button } = await newKitchen();
    const { event } = (await press(button)).body;
    setTime("07:40:02");
    expect(await press(button)).toMatchObject({
      status: 409,
      body: { code: "already_fed", message: "Already fed by Kitchen button at 07:40. Log again?" },
    });

    await alex.save("events", { ...event, revision: 1, deletedAt: DELETED_AT });
    expect((await press(alex)).body.event).not.toHaveProperty("buttonId");
    expect((await press(button)).body.message).toBe("Already fed by Alex at 07:40. Log again?");
    expect(outcome(await press(button, { force: true }))).toBe("201");
  });

  test.each([-365, 365])("is asked about a feeding by a clock %i days off", async (days) => {
    const { sam, milo, button } = await newKitchen();
    const clockOffsetMs = days * 86_400_000;
    const fedAt = new Date(server.time - clockOffsetMs).toISOString();
    await sam.save("events", newEvent(milo, { fedAt, clockOffsetMs }));
    expect(outcome(await press(button))).toBe("409 already_fed");
  });

  test("is asked about a skipped meal, and about a snake that is not due", async () => {
    const { sam, milo, button } = await newKitchen();
    await sam.save("events", newEvent(milo, { kind: "skipped", note: "Blood test" }));
    expect((await press(button)).body.message).toBe("Skipped by Sam (Blood test). Log anyway?");

    await sam.addPet({ name: "Kaa", slots: [{ ...newSlot("Mouse", "18:00"), everyDays: 10 }] });
    expect((await press(button, { pet: "kaa" })).body.event.mealDate).toBe("2027-03-01");
    server.time = Date.parse("2027-03-08T18:00Z");
    expect((await press(button, { pet: "kaa" })).body.message).toBe(
      "Already fed by Kitchen button at 07:40 on 2027-03-01. The next is due on 2027-03-11. Log again?",
    );
  });

  test("logs the feeder's meal, about which a person is asked", async () => {
    const { sam, milo, button } = await newKitchen();
    await sam.save("pets", edit(milo, { slots: [{ id: milo.slots[1].id, automatic: true }] }));
    setTime("18:00");
    expect((await press(sam)).body.message).toBe("The feeder gives Dinner at 18:00. Log anyway?");
    expect(outcome(await press(button))).toBe("201");
  });

  test("logs once for presses that arrive together", async () => {
    const { button } = await newKitchen();
    const answers = await Promise.all(times(10, () => press(button)));
    expect(answers.map(outcome).sort()).toEqual(["201", ...times(9, () => "409 already_fed")]);
  });

  test("finds its pet by id or by name, or says why not", async () => {
    const { sam, milo, button } = await newKitchen();
    const zoe = await sam.addPet({ name: "Zoë" });
    const petOf = async (pet) => {
      const answer = await press(button, { pet, force: "1" });
      return answer.body.event?.petId ?? `${answer.status} ${answer.body.message}`;
    };

    expect(await petOf(milo.id.toUpperCase())).toBe(milo.id);
    expect(await petOf(" ZOE\u0308 ")).toBe(zoe.id);
    expect(await petOf("")).toBe("400 Name a pet: Milo, Zoë");
    expect(await petOf("Rex")).toBe("404 No such pet. The pets are: Milo, Zoë");
    await sam.save("pets", edit(zoe, { name: "milo" }));
    expect(await petOf("Milo")).toBe("400 Two pets have that name. Use the id");
    await sam.save("pets", edit(zoe, { archivedAt: "2027-03-01T07:40:00Z" }));
    expect(await petOf(undefined)).toBe(milo.id);
  });

  const FORM = "application/x-www-form-urlencoded";
  const PART =
    '--x\r\nContent-Disposition: form-data; name="at"\r\n\r\n2027-03-01T06:30Z\r\n--x--\r\n';
  const HOME_ASSISTANT = /payload: '(.+)'/.exec(GUIDE)[1];
  test.each([
    ["?at=2027-03-01T07:30:00+01:00", FORM, ""],
    ["", FORM, "pet=Milo&at=2027-03-01+06%3A30Z&force="],
    ["", "text/plain", '{"at": "2027-03-01 01:30-05:00", "pet": null}'],
    ["", "multipart/form-data; boundary=x", PART],
    [
      "",
      "application/json",
      HOME_ASSISTANT.replace("{{ now() }}", "2027-03-01 07:30:00.000456+01:00"),
    ],
  ])("reads the time from %j with a body of type %s", async (query, type, text) => {
    const { token } = (await newKitchen()).button;
    const options = { token, text, headers: { "Content-Type": type } };
    const { body } = await request(server, "POST", `/feed${query}`, options);
    expect(body).toMatchObject({ event: { fedAt: "2027-03-01T06:30:00.000Z" } });
  });

  test.each([
    ['{"at": "2027-03-01 07:40"}', "400 invalid at"],
    ['{"at": "2027-03-01 07:40-05:00"}', "400 invalid at"],
    ['{"force": "maybe"}', "400 invalid force"],
    ['{"pet": "Milo"', "400 invalid body"],
    ["[]", "400 invalid body"],
  ])("refuses %s, and logs nothing", async (text, expected) => {
    const { sam, button } = await newKitchen();
    const answer = await request(server, "POST", "/feed", { token: button.token, text });
    expect([outcome(answer), (await sam.pull()).events]).toEqual([expected, []]);
  });

  test("is told to use POST when it sends a GET", async () => {
    const { button } = await newKitchen();
    expect(outcome(await button.send("GET", "/feed?pet=Milo"))).toBe("405 post_only");
  });

  test("is believed when its clock is a few minutes fast", async () => {
    const { button } = await newKitchen();
    expect(outcome(await press(button, { at: "2027-03-01T07:44Z" }))).toBe("201");
  });

  test("reads today's meals and the last feeding, however long ago that was", async () => {
    const { sam, alex, milo, button } = await newKitchen();
    expect((await statusOf(button)).pets).toMatchObject([{ lastFedAt: null, lastFedBy: null }]);
    await alex.save("events", newEvent(milo));
    await alex.save("events", newEvent(milo, { kind: "treat", fedAt: "2027-03-09T09:00Z" }));
    server.time = Date.parse("2027-03-09T12:00Z");

    expect((await statusOf(button)).pets).toEqual([
      {
        id: milo.id,
        name: "Milo",
        lastFedAt: "2027-03-01T07:40:00.000Z",
        lastFedBy: "Alex",
        meals: [
          { label: "Breakfast", at: "2027-03-09T07:30:00.000Z", status: "missed" },
          { label: "Dinner", at: "2027-03-09T18:00:00.000Z", status: "due" },
        ],
      },
    ]);
    await sam.save("pets", edit(milo, { away: [{ from: "2027-03-09", until: "2027-03-10" }] }));
    expect((await statusOf(button)).pets[0].meals[1].status).toBe("untracked");
  });

  test("is revoked by any member, and a household has only so many", async () => {
    const { sam, alex, button } = await newKitchen();
    await Promise.all(times(LIMITS.buttonsPerHousehold - 1, () => sam.addButton()));
    expect(outcome(await sam.send("POST", "/buttons", { name: "Hall" }))).toBe("409 limit_reached");

    expect(outcome(await alex.send("DELETE", `/buttons/${button.id}`))).toBe("204");
    expect(outcome(await press(button))).toBe("401 unknown_token");
  });

  test("works by every curl line of the guide, with the status that the guide gives", async () => {
    const { button } = await newKitchen();
    const env = { PATH: process.env.PATH, SERVER: server.url, TOKEN: button.token };
    const examples = [...GUIDE.matchAll(/^(curl .+)\n(?:# (\d+))?/gm)];
    expect(examples).toHaveLength(5);

    for (const [, line, status] of examples) {
      const command = `${line} --silent --output /dev/null --write-out '%{http_code}'`;
      const { stdout } = await promisify(execFile)("sh", ["-c", command], { env });
      expect([line, stdout]).toEqual([line, status]);
    }
  });
});

describeOnPostgres("Two servers", ({ newStorage }) => {
  const start = serversPerTest();

  test("log one feeding for simultaneous presses", async () => {
    const { options } = await newStorage();
    const servers = [await start(options), await start(options)];
    for (let round = 0; round < 3; round += 1) {
      const sam = await newSam(servers[0]);
      await sam.addPet();
      const button = await sam.addButton();
      const answers = await Promise.all(times(12, (at) => press(button.via(servers[at % 2]))));

      expect(answers.map(outcome).sort()).toEqual(["201", ...times(11, () => "409 already_fed")]);
      expect((await sam.pull()).events).toHaveLength(1);
    }
  });
});
