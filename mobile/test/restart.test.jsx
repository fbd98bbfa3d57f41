// The app is started afresh: by a link, or after the system has killed it.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "@/App";
import { useArrival } from "@/hooks/store/arrival";
import { newId } from "@/platform/ids";
import { openKeychain } from "@/platform/keychain";
import { feedLinkOf } from "@/platform/server";
import { activeClient } from "@/runtime/households";
import { createHouseholds } from "@/sync/households";
import { createAtomicStorage } from "@/sync/store/atomicStorage";
import { readEntries } from "@/sync/store/reading";
import { network } from "./device/networking";
import { findButton, openApp, tap } from "./support/app";
import { feedingsOnServer, setUpWorld, signIn } from "./support/world";

const world = setUpWorld();

let sam, milo;

beforeEach(async () => {
  sam = await world.household();
  milo = await sam.addPet("Milo");
  await world.setTime("07:40");
});

test("a widget's link starts the app at its pet, in its household, and logs nothing", async () => {
  await signIn(sam);
  const home = activeClient();
  const kim = await world.household("Kim");
  await kim.addPet("Tom");
  await signIn(kim);

  Linking.getInitialURL.mockResolvedValue(feedLinkOf(milo.id));
  render(<App />);
  await findButton("Fed Milo");
  Linking.getInitialURL.mockResolvedValue(null);
  expect(await readEntries(home.store.getState(), "events")).toEqual([]);
});

test("the link that the first release joined by is still known after the update", async () => {
  await signIn(sam);
  const state = { invite: null, joinedWith: "K7QXM2PD" };
  await AsyncStorage.setItem("arrival", JSON.stringify({ state, version: 1 }));
  await useArrival.persist.rehydrate();

  Linking.getInitialURL.mockResolvedValue("petfeedinglog://join/K7QX-M2PD");
  render(<App />);
  await findButton("Fed Milo");
  Linking.getInitialURL.mockResolvedValue(null);
});

test("a feeding that showed as logged is sent by the next process, from the disk alone", async () => {
  await openApp(sam);
  network.failuresAhead = Infinity;
  await tap("Fed Milo");
  await findButton("Undo");
  activeClient().engine.stop();
  network.failuresAhead = 0;

  const storage = createAtomicStorage(AsyncStorage);
  const next = createHouseholds({
    openStorage: () => storage,
    openKeychain,
    newId,
    now: world.now,
  });
  await next.open();
  expect(next.getActive().store.getState().outbox).toHaveLength(1);
  await next.syncOnce();
  expect(await feedingsOnServer(sam)).toMatchObject([{ petId: milo.id }]);
});
