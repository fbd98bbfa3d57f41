// No screen is ever drawn in this file: the system starts the app for its background work alone.
import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { usePreferences } from "@/hooks/store/preferences";
import { activeClient } from "@/runtime/households";
import { readWidget } from "./device/homeScreen";
import { region } from "./device/localization";
import { getAllScheduledNotificationsAsync, notifications } from "./device/notifications";
import { BackgroundTaskResult, runBackgroundTask } from "./device/tasks";
import { updateWidget } from "./support/background";
import { at, setUpWorld, signIn } from "./support/world";

const world = setUpWorld();

let sam, alex, milo;

async function runTaskAt(moment) {
  await world.setTime(moment);
  return runBackgroundTask();
}

async function deliverAt(moment) {
  await world.setTime(moment);
  return notifications.deliver();
}

beforeEach(async () => {
  sam = await world.household();
  milo = await sam.addPet("Milo");
  alex = await sam.invite("Alex");
  notifications.answer(true);
  await signIn(alex);
  await runTaskAt("07:00");
});

test("another phone's feeding at 07:20 and a task at 07:25 leave no 07:30 reminder", async () => {
  expect(notifications.times()[0]).toBe(at("07:30"));
  await sam.feed(milo, "07:20");
  expect(await runTaskAt("07:25")).toBe(BackgroundTaskResult.Success);
  expect(await deliverAt("07:30")).toEqual([]);
  expect(readWidget()).toContain("Last fed 07:20 by Sam");
});

test("on Android, the widget's update syncs and reconciles too", async () => {
  await sam.feed(milo, "07:20");
  await world.setTime("07:25");
  await updateWidget();
  expect(notifications.times()[0]).toBe(at(Platform.OS === "android" ? "18:00" : "07:30"));
});

test("pets that eat together share a reminder, which names only those still open", async () => {
  await sam.addPet("Luna");
  await sam.feed(milo, "07:20");
  await runTaskAt("07:25");
  expect(await deliverAt("07:30")).toEqual([
    { title: "Mealtime for Luna", body: "Check the log before feeding.\nBreakfast · 07:30" },
  ]);
  expect((await deliverAt("18:00"))[1]).toEqual({
    title: "Mealtime for Milo and Luna",
    body: "Check the log before feeding.\nMilo · Dinner · 18:00\nLuna · Dinner · 18:00",
  });
});

test("an alarm that the system runs late is kept while its meal is unlogged", async () => {
  await runTaskAt("07:50");
  expect(notifications.deliver()).toHaveLength(1);
});

test("sixty are pending, and only the last asks to open the app", async () => {
  await runTaskAt("08:00");
  notifications.deliver();
  const asking = (await getAllScheduledNotificationsAsync()).filter(({ content }) =>
    content.body.includes("Open the app"),
  );
  expect(notifications.times()).toHaveLength(60);
  expect(asking.map(({ trigger }) => trigger.date)).toEqual([notifications.times()[59]]);
});

test("with no server, the task fails and still refills the reminders", async () => {
  await world.close();
  await deliverAt("2027-01-20 12:00");
  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  expect(notifications.times()).toHaveLength(60);
  expect(readWidget().pop()).toMatch(/As of 07:00 on Tue 12 Jan$/);
});

test("reminders and the widget follow a 12-hour clock", async () => {
  region.uses24hourClock = false;
  await runTaskAt("12:00");
  expect((await deliverAt("18:00")).pop().body).toContain("Dinner · 6:00 PM");
  expect(readWidget()).toContain("Dinner · 6:00 PM");
});

test("medication reminds with meal reminders off, and stops with Pro", async () => {
  const medication = { id: randomUUID(), petId: milo.id, name: "Apoquel", dose: "1 tablet" };
  const values = { ...medication, times: ["08:00"], startDate: "2027-01-12" };
  const api = await sam.client.session.connect();
  await api.purchase();
  await sam.act(({ queueing }) =>
    queueing.editDocuments("medications", editsOf("medications", undefined, values)),
  );
  usePreferences.setState({ remindersOn: false });
  await runTaskAt("07:10");
  expect(await deliverAt("08:00")).toEqual([
    {
      title: "Medication time for Milo",
      body: "Check the log before giving it.\nApoquel · 1 tablet · 08:00",
    },
  ]);

  await api.endPurchase();
  await runTaskAt("08:05");
  expect(notifications.times()).toEqual([]);
});

test("a removed member's reminders are cancelled and the widget is blanked", async () => {
  await deliverAt("07:30");
  await sam.client.membership.removeMember(activeClient().store.getState().account.memberId);
  await runTaskAt("07:35");
  expect(notifications.times()).toEqual([]);
  expect(notifications.deliver()).toEqual([]);
  expect(readWidget()).toEqual(["Open the app to get started."]);
});

test("a widget drawn after midnight shows none of yesterday's ticks", async () => {
  await sam.feed(milo, "07:40");
  await sam.feed(milo, "18:05");
  await runTaskAt("18:10");
  expect(readWidget().slice(0, 3)).toEqual(["Milo", "Fed", "Dinner · 18:00"]);

  await world.close();
  await world.setTime("2027-01-13 00:01");
  await updateWidget();
  expect(readWidget()).toEqual([
    "Milo",
    "Due",
    "Breakfast · 07:30",
    "Last fed 18:05 yesterday by Sam",
    Platform.select({
      ios: "As of 18:10 yesterday",
      android: "Wed 13 Jan · As of 18:10 yesterday",
    }),
  ]);
});
