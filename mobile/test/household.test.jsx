import { screen } from "@testing-library/react-native";
import { findButton, openApp, openTab, pick, tap } from "./support/app";
import { setUpWorld } from "./support/world";

const world = setUpWorld();

test("an invite takes its last day from the native picker", async () => {
  await openApp(await world.household());
  await openTab("Household");
  await tap("Invite someone");
  await tap(/^Access/);
  await pick("Last day", new Date(2027, 0, 20));
  await tap("Save");
  expect(await screen.findByText("Until the end of Wed 20 Jan")).toBeOnTheScreen();
});

test("a member is removed from behind their row", async () => {
  const sam = await world.household();
  await sam.invite("Alex");
  await openApp(sam);
  await openTab("Household");
  await tap(/^Alex/);
  await tap("Remove Alex");
  await tap("Remove");
  expect(await findButton("Delete household")).toBeOnTheScreen();
});
