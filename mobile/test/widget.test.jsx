import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { TODAY_LINK } from "@/platform/server";
import { setAppState } from "./device/appState";
import { findWidgetButton, readWidget } from "./device/homeScreen";
import { findButton, openApp, openTab, tap } from "./support/app";
import { onlyOn, tapWidgetButton } from "./support/background";
import { setUpWorld } from "./support/world";

const world = setUpWorld();

const widgetReads = (...lines) => waitFor(() => expect(readWidget()).toEqual(lines));

// Android's drawing can outstay its moment, so it says how long it holds.
const [DUE, AS_OF] = Platform.select({
  ios: ["Due now", "As of 07:40"],
  android: ["Due until 09:00", "Tue 12 Jan · As of 07:40"],
});
const NOT_FED = ["Milo", DUE, "Breakfast · 07:30", "No feedings logged yet", "Fed", AS_OF];
const fedBy = (name) => {
  return ["Milo", "Fed", "Breakfast · 07:30", `Last fed 07:40 by ${name}`, AS_OF];
};

let sam, milo;

beforeEach(async () => {
  sam = await world.household();
  milo = await sam.addPet("Milo");
  await world.setTime("07:40");
  await openApp(sam);
  await widgetReads(...NOT_FED);
});

test("acceptance 2: the widget updates when Milo is fed, and again on Undo", async () => {
  await tap("Fed Milo");
  await widgetReads(...fedBy("Sam"));
  await tap("Undo");
  await widgetReads(...NOT_FED);
});

test("the widget follows another phone's feeding", async () => {
  await (await sam.invite("Alex")).feed(milo, "07:40");
  await widgetReads(...fedBy("Alex"));
});

onlyOn("android", () => {
  test("Not logged leaves the widget once the app has been opened", async () => {
    act(() => setAppState("background"));
    await (await sam.invite("Alex")).feed(milo, "07:40");
    await act(() => tapWidgetButton(findWidgetButton("Fed Milo")));
    expect(readWidget()).toContain("Not logged: check the log first");
    act(() => setAppState("active"));
    await widgetReads(...fedBy("Alex"));
  });
});

test("the widget's link opens Today from any screen", async () => {
  await openTab("Settings");
  await screen.findByText("Home Screen widget");
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === "url");
  act(() => onLink({ url: TODAY_LINK }));

  await tap(/^Milo/);
  await findButton("Edit pet");
  act(() => onLink({ url: TODAY_LINK }));
  await findButton("Add pet");
  expect(
    screen.queryByRole("button", { name: "Edit pet", includeHiddenElements: true }),
  ).toBeNull();
});
