// The widget's "Fed" button, with the app closed.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { refresh } from "@/runtime/refresh";
import { findWidgetButton, readWidget } from "./device/homeScreen";
import { network } from "./device/networking";
import { onlyOn, tapWidgetButton, updateWidget } from "./support/background";
import { feedingsOnServer, setUpWorld, signIn } from "./support/world";

const world = setUpWorld();

let sam, alex, milo;

const opensPet = (pet) => ({
  clickAction: "OPEN_URI",
  clickActionData: { uri: `petfeedinglog://feed/${pet.id}` },
});

beforeEach(async () => {
  sam = await world.household();
  milo = await sam.addPet("Milo");
  alex = await sam.invite("Alex");
  await world.setTime("07:35");
  await signIn(alex);
  await refresh();
});

test("there is no button while no meal is open and due", async () => {
  expect(findWidgetButton("Fed Milo")).toBeDefined();
  await world.setTime("12:00");
  await updateWidget();
  expect(findWidgetButton("Fed Milo")).toBeUndefined();
});

onlyOn("ios", () => {
  test("the button opens the pet in the app", () => {
    expect(findWidgetButton("Fed Milo")).toEqual(opensPet(milo));
  });
});

onlyOn("android", () => {
  test("a double tap logs the meal once, sends it and shows it", async () => {
    const button = findWidgetButton("Fed Milo");
    await Promise.all([tapWidgetButton(button), tapWidgetButton(button)]);
    expect(await feedingsOnServer(sam)).toMatchObject([{ petId: milo.id, mealDate: "2027-01-12" }]);
    expect(readWidget().slice(0, -1)).toEqual([
      "Milo",
      "Fed",
      "Breakfast · 07:30",
      expect.stringMatching(/^Last fed 07:35 by Alex/),
    ]);
  });

  test("a second tap just after the first was handled does not say Not logged", async () => {
    const button = findWidgetButton("Fed Milo");
    const clock = jest.spyOn(performance, "now").mockReturnValue(performance.now());
    await tapWidgetButton(button);
    await tapWidgetButton(button);
    clock.mockRestore();
    expect(await feedingsOnServer(sam)).toHaveLength(1);
    expect(readWidget()).toContain("Breakfast · 07:30");
  });

  test("a feeding that cannot be saved says Not logged", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    const write = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockRejectedValue(new Error("database or disk is full"));
    await tapWidgetButton(findWidgetButton("Fed Milo"));
    AsyncStorage.multiSet.mockImplementation(write);
    warn.mockRestore();
    expect(await feedingsOnServer(sam)).toEqual([]);
    expect(readWidget()).toContain("Not logged: check the log first");
  });

  test("a feeding that the sleeping phone had not heard of stops the tap", async () => {
    await sam.feed(milo, "07:34");
    await tapWidgetButton(findWidgetButton("Fed Milo"));
    expect(await feedingsOnServer(sam)).toHaveLength(1);
    expect(readWidget()).toContain("Not logged: check the log first");
    expect(readWidget()).toContain("Last fed 07:34 by Sam");
    expect(findWidgetButton("Open")).toMatchObject(opensPet(milo));

    await world.setTime("08:05");
    await updateWidget();
    expect(readWidget()).toContain("Breakfast · 07:30");
  });

  test("with no signal at first, it logs on what it knows and sends it later", async () => {
    network.failuresAhead = 3;
    await tapWidgetButton(findWidgetButton("Fed Milo"));
    expect(network.failuresAhead).toBe(0);
    expect(await feedingsOnServer(sam)).toHaveLength(1);
  });

  test.each(["archivedAt", "deletedAt"])(
    "a pet that got its %s meanwhile is not fed",
    async (field) => {
      const change = { id: milo.id, [field]: new Date(world.now()).toISOString() };
      await sam.act(({ queueing }) => queueing.editDocuments("pets", [change]));
      await tapWidgetButton(findWidgetButton("Fed Milo"));
      expect(await feedingsOnServer(sam)).toEqual([]);
      expect(readWidget()).toEqual(["Add a pet in the app to see its meals here."]);
    },
  );

  test("it logs in the pet's own household, whichever one the app shows", async () => {
    const kim = await world.household("Kim");
    await kim.addPet("Tom");
    await signIn(kim);
    await refresh();
    await tapWidgetButton(findWidgetButton("Fed Milo"));
    expect(await feedingsOnServer(sam)).toHaveLength(1);
    expect(await feedingsOnServer(kim)).toEqual([]);
  });
});
