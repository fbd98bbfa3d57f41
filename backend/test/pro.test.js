import { LIMITS } from "@pet-feeding-log/rules/limits";
import { newFamily, newSam, outcome } from "./support/phone.js";
import {
  DELETED_AT,
  edit,
  newDose,
  newMedication,
  newPet,
  newRule,
  newSlot,
  times,
} from "./support/records.js";
import { DAY, describeServer, serversPerTest, START } from "./support/servers.js";

const IN_30_DAYS = "2027-03-31T05:00:00.000Z";

const proUntilOf = async (phone) => (await phone.pull()).households[0].proUntil;

describe("Billing without BILLING=local", () => {
  const start = serversPerTest();

  test("says that it is unavailable, and grants nothing", async () => {
    const sam = await newSam(await start({ memory: true, billing: undefined }));
    const answers = await Promise.all([
      sam.send("POST", "/billing/purchase", { proUntil: IN_30_DAYS }),
      sam.send("POST", "/billing/restore"),
      sam.send("DELETE", "/billing/purchase"),
    ]);

    expect(answers.map(outcome)).toEqual(times(3, () => "501 billing_unavailable"));
    expect((await sam.send("GET", "/billing")).body).toEqual({ mode: "unavailable", price: null });
    expect(await proUntilOf(sam)).toBeNull();
  });
});

describeServer("Pro", (server) => {
  async function newProFamily() {
    const family = await newFamily(server);
    await family.sam.buyPro();
    return { ...family, pills: await family.sam.save("medications", newMedication(family.milo)) };
  }

  describe("the test purchase", () => {
    test("gives the whole household 30 days", async () => {
      const { sam, alex } = await newFamily(server);
      expect((await sam.send("GET", "/billing")).body).toEqual({ mode: "local", price: "$2.99" });
      expect(await sam.buyPro()).toBe(IN_30_DAYS);
      expect(await proUntilOf(alex)).toBe(IN_30_DAYS);
      expect((await alex.send("POST", "/billing/restore")).body).toEqual({ proUntil: IN_30_DAYS });
    });

    test("counts once when retried, and a renewal keeps the days that are left", async () => {
      const sam = await newSam(server);
      await sam.buyPro();
      server.time += 9000;
      expect(await sam.buyPro()).toBe(IN_30_DAYS);
      server.time = Date.parse("2027-03-21T05:00Z");
      expect(await sam.buyPro()).toBe("2027-04-30T05:00:00.000Z");
      expect(await sam.buyPro()).toBe("2027-04-30T05:00:00.000Z");
      server.time = Date.parse("2027-06-01T05:00Z");
      expect(await sam.buyPro()).toBe("2027-07-01T05:00:00.000Z");
    });

    test("can be ended, and neither that nor a restore grants anything", async () => {
      const sam = await newSam(server);
      expect((await sam.send("DELETE", "/billing/purchase")).body).toEqual({ proUntil: null });
      expect((await sam.send("POST", "/billing/restore")).body).toEqual({ proUntil: null });
      await sam.buyPro();
      expect((await sam.send("DELETE", "/billing/purchase")).body).toEqual({ proUntil: START });
      expect((await sam.send("POST", "/billing/restore")).body).toEqual({ proUntil: START });
    });
  });

  test("a free household can add no medication and no reminder rule", async () => {
    const { sam, milo } = await newFamily(server);
    expect(await sam.push("medications", newMedication(milo))).toEqual(["402 pro_required"]);
    expect(await sam.push("reminderRules", newRule(milo.slots[0]))).toEqual(["402 pro_required"]);
  });

  describe("medications", () => {
    test("are kept after a lapse, when they can be deleted but not edited", async () => {
      const { sam, pills } = await newProFamily();
      server.time += 31 * DAY;
      const changes = [{ dose: "2 tablets" }, { deletedAt: DELETED_AT }, { dose: "3 tablets" }];

      const results = await sam.push("medications", ...changes.map((c) => edit(pills, c)));
      expect(results).toEqual(["402 pro_required", "200", "200"]);
      expect((await sam.pull()).medications).toMatchObject([{ ...pills, deletedAt: DELETED_AT }]);
    });

    test("stay with a pet of the household, and end after they start", async () => {
      const { sam, pills } = await newProFamily();
      const luna = await sam.addPet();
      const results = await sam.push(
        "medications",
        newMedication(newPet()),
        edit(pills, { petId: luna.id }),
        edit(pills, { endDate: "2027-02-28" }),
      );
      expect(results).toEqual(["404 unknown_pet", "400 invalid petId", "400 invalid endDate"]);
    });

    test("stop at the stated number, which leaves out those of deleted pets", async () => {
      const { sam, milo } = await newProFamily();
      const more = times(LIMITS.medicationsPerHousehold, () => newMedication(milo));
      const results = await sam.push("medications", ...more);
      expect(results.slice(-2)).toEqual(["200", "409 limit_reached"]);

      await sam.save("pets", edit(milo, { deletedAt: DELETED_AT }));
      expect(await sam.push("medications", newMedication(await sam.addPet()))).toEqual(["200"]);
    });
  });

  describe("doses", () => {
    test("two members' givings of one dose are both kept, each under its giver", async () => {
      const { sam, alex, milo, pills } = await newProFamily();
      const dose = await sam.save("doses", newDose(pills, { givenBy: alex.memberId }));
      await alex.save("doses", newDose(pills));

      expect((await sam.pull()).doses).toEqual([
        {
          ...dose,
          petId: milo.id,
          givenBy: sam.memberId,
          revision: 0,
          createdAt: START,
          deletedAt: null,
        },
        expect.objectContaining({ givenBy: alex.memberId, scheduledAt: dose.scheduledAt }),
      ]);
      const deletion = { ...dose, deletedAt: DELETED_AT };
      expect(await alex.push("doses", deletion)).toEqual(["403 not_author"]);
    });

    test("after a lapse, one given before it still syncs, and so do edits and deletes", async () => {
      const { sam, pills } = await newProFamily();
      const held = await sam.save("doses", newDose(pills));
      server.time += 40 * DAY;
      const afterLapse = { givenAt: "2027-03-31T05:00:00.001Z" };

      const results = await sam.push(
        "doses",
        newDose(pills, { givenAt: IN_30_DAYS }),
        newDose(pills, afterLapse),
        newDose(pills, { ...afterLapse, deletedAt: DELETED_AT }),
        { ...held, ...afterLapse, revision: 1 },
      );
      expect(results).toEqual(["200", "402 pro_required", "200", "200"]);
    });

    test("need a known medication, deleted or not, and stay with it", async () => {
      const { sam, milo, pills } = await newProFamily();
      const drops = await sam.save("medications", newMedication(milo));
      await sam.save("medications", edit(pills, { deletedAt: DELETED_AT }));
      const dose = newDose(pills);
      const moved = { ...dose, medicationId: drops.id, revision: 1 };

      const results = await sam.push("doses", dose, moved, newDose(newMedication(milo)));
      expect(results).toEqual(["200", "400 invalid medicationId", "404 unknown_medication"]);
    });
  });

  describe("reminder rules", () => {
    test("two phones that each create a slot's rule end up with one", async () => {
      const { sam, alex, milo } = await newProFamily();
      await sam.save("reminderRules", newRule(milo.slots[0], { leadMinutes: 10 }));
      await alex.save("reminderRules", newRule(milo.slots[0], { followUpMinutes: 30 }));
      const { reminderRules } = await sam.pull();
      expect(reminderRules).toMatchObject([{ leadMinutes: 10, followUpMinutes: 30 }]);
    });

    test("belong to one known slot, and keep to their ranges", async () => {
      const { sam, milo } = await newProFamily();
      const [breakfast, dinner] = milo.slots;
      const cases = [
        [newRule(newSlot()), "404 unknown_slot"],
        [newRule(breakfast, { slotId: dinner.id }), "400 invalid slotId"],
        [newRule(breakfast, { leadMinutes: 121 }), "400 invalid leadMinutes"],
        [newRule(breakfast, { followUpMinutes: 14 }), "400 invalid followUpMinutes"],
        [newRule(breakfast, { quietStart: "22:00" }), "400 invalid quietEnd"],
      ];
      const results = await sam.push("reminderRules", ...cases.map(([rule]) => rule));
      expect(results).toEqual(cases.map(([, expected]) => expected));
    });
  });
});
