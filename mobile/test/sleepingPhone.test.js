// What keeps the reminders of a closed app true: Android's check before each, and their rewording.
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { Platform } from "react-native";
import { activeClient } from "@/runtime/households";
import { background, BackgroundSync } from "./device/backgroundSync";
import { readWidget } from "./device/homeScreen";
import { notifications } from "./device/notifications";
import { runBackgroundTask } from "./device/tasks";
import { onlyOn } from "./support/background";
import { at, setUpWorld, signIn } from "./support/world";

const world = setUpWorld();

let sam, milo;

async function runTaskAt(moment) {
  await world.setTime(moment);
  await runBackgroundTask();
}

/** Lets the system fire what is due at a moment, and gives the titles that then show. */
async function titlesAt(moment) {
  await world.setTime(moment);
  await background.fireAlarm();
  return notifications.deliver().map(({ title }) => title);
}

/** Gives the meal at this index a rule, from Sam's phone. */
async function setRule(index, rule) {
  const { id } = milo.slots[index];
  await (await sam.client.session.connect()).purchase();
  const edits = editsOf("reminderRules", undefined, { id, slotId: id, ...rule });
  await sam.act(({ queueing }) => queueing.editDocuments("reminderRules", edits));
}

beforeEach(async () => {
  sam = await world.household();
  milo = await sam.addPet("Milo");
  notifications.answer(true);
  await signIn(await sam.invite("Alex"));
  await runTaskAt("06:30");
});

onlyOn("android", () => {
  test("acceptance 10: a sync at 07:29 cancels the reminder of a meal fed elsewhere", async () => {
    expect(background.alarmAt).toBe(at("07:29"));
    await sam.feed(milo, "07:20");
    expect(await titlesAt("07:29")).toEqual([]);
    expect(await titlesAt("07:30")).toEqual([]);
    expect(background.alarmAt).toBe(at("17:59"));
  });

  test("offline, the reminder comes and the next check is set", async () => {
    await world.close();
    await titlesAt("07:29");
    expect(await titlesAt("07:30")).toEqual(["Mealtime for Milo"]);
    expect(background.alarmAt).toBe(at("17:59"));
  });

  test("if the alarm cannot be set, the reminders are still scheduled", async () => {
    notifications.reset();
    notifications.answer(true);
    jest.spyOn(BackgroundSync, "setAlarm").mockRejectedValueOnce(new Error("SecurityException"));
    await runTaskAt("07:00");
    expect(notifications.times()).toHaveLength(60);
  });

  test("where alarms are spaced nine minutes apart, the check comes that much sooner", async () => {
    background.allowsExactAlarms = false;
    await runTaskAt("07:00");
    expect(background.alarmAt).toBe(at("07:21"));

    background.allowsExactAlarms = true;
    const version = jest.spyOn(Platform, "Version", "get").mockReturnValue(30);
    await runTaskAt("07:01");
    version.mockReturnValue(36);
    expect(background.alarmAt).toBe(at("07:21"));
  });

  test("with no reminders, the phone is not woken", async () => {
    notifications.answer(false);
    await runTaskAt("07:00");
    expect(background.alarmAt).toBeNull();
  });
});

test("when one of two pets is fed, their showing reminder quietly names the other", async () => {
  await sam.addPet("Luna");
  await runTaskAt("07:00");
  expect(await titlesAt("07:30")).toEqual(["Mealtime for Milo and Luna"]);
  await sam.feed(milo, "07:32");
  await runTaskAt("07:33");
  expect(await titlesAt("07:33")).toEqual(["Mealtime for Luna"]);
  expect(notifications.soundCount).toBe(1);
});

test("the reminder after an extra feeding names it", async () => {
  await world.setTime("16:00");
  await sam.feed(milo, "16:00");
  await runTaskAt("16:05");
  await world.setTime("18:00");
  expect(notifications.deliver().pop().body).toContain("Dinner · 18:00 · Sam fed at 16:00");
});

test("a feeding in answer to a lead of 120 dismisses it, and no follow-up comes", async () => {
  await setRule(1, { leadMinutes: 120, followUpMinutes: 45 });
  await sam.feed(milo, "07:30");
  await runTaskAt("12:00");
  expect(await titlesAt("16:00")).toEqual(["Mealtime soon for Milo"]);
  await sam.feed(milo, "16:00");
  await runTaskAt("16:01");
  expect(await titlesAt("18:45")).toEqual([]);
});

test("a lead of 30 that arrives at 07:15 leaves the reminder at 07:30", async () => {
  await setRule(0, { leadMinutes: 30 });
  await runTaskAt("07:15");
  await runTaskAt("07:20");
  expect(await titlesAt("07:30")).toEqual(["Mealtime for Milo"]);
});

test("a lead that did come is not repeated at mealtime", async () => {
  await setRule(0, { leadMinutes: 30 });
  await runTaskAt("06:45");
  await titlesAt("07:00");
  await runTaskAt("07:15");
  await runTaskAt("07:20");
  expect(await titlesAt("07:30")).toEqual(["Mealtime soon for Milo"]);
});

describe("with a second household", () => {
  let kim, tom;

  const rename = (member, name) =>
    member.act(({ queueing, store }) =>
      queueing.editDocuments("households", [{ id: store.getState().account.householdId, name }]),
    );

  beforeEach(async () => {
    kim = await world.household("Kim");
    tom = await kim.addPet("Tom", { meals: { Breakfast: "07:30" } });
    await Promise.all([rename(sam, "Elm St"), rename(kim, "Flat 2")]);
    await signIn(await kim.invite("Alex"));
    await runTaskAt("07:00");
  });

  test("both remind and show on the widget, each under its name", async () => {
    expect((await titlesAt("07:30")).sort()).toEqual([
      "Mealtime for Milo · Elm St",
      "Mealtime for Tom · Flat 2",
    ]);
    expect(readWidget()).toEqual(expect.arrayContaining(["Milo · Elm St", "Tom · Flat 2"]));
  });

  test("the background task syncs both", async () => {
    await Promise.all([sam.feed(milo, "07:20"), kim.feed(tom, "07:20")]);
    await runTaskAt("07:25");
    expect(await titlesAt("07:30")).toEqual([]);
  });

  test("removal from one ends only its reminders", async () => {
    await kim.client.membership.removeMember(activeClient().store.getState().account.memberId);
    await runTaskAt("07:25");
    expect(await titlesAt("07:30")).toEqual(["Mealtime for Milo"]);
    expect(readWidget().join()).not.toContain("Tom");
  });
});
