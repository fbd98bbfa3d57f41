import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openApp, pick, tap } from "./support/app";
import { setUpWorld } from "./support/world";

const world = setUpWorld();

async function openMilo(details) {
  const sam = await world.household();
  await sam.addPet("Milo", details);
  await openApp(sam);
  await tap(/^Milo/);
  return sam;
}

test("a tap calls the vet, and a device that cannot call shows the number", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No dialler"));
  await openMilo({ vetName: "Dr Okafor", vetPhone: "020 7946 0000" });
  await tap(/^Call the vet/);
  expect(openURL).toHaveBeenCalledWith("tel:02079460000");
  await screen.findByText("This device can't make calls. The number is 020 7946 0000.");
});

test("days away are saved as the pickers showed them, though those follow another zone", async () => {
  const sam = await openMilo();
  await tap(/^Add days away/);
  await pick("First day", new Date(2027, 1, 1));
  await tap("Save");
  const readAway = () => sam.act(({ store }) => store.getState().view.pets[0].away);
  await waitFor(async () =>
    expect(await readAway()).toEqual([{ from: "2027-02-01", until: "2027-02-01" }]),
  );
});
