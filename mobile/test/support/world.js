import { cleanup, configure, waitFor } from "@testing-library/react-native";
import { useArrival } from "@/hooks/store/arrival";
import { usePreferences } from "@/hooks/store/preferences";
import { updateReminderAccess } from "@/hooks/store/reminderAccess";
import { defineBackgroundWork } from "@/runtime/background";
import { activeClient, households } from "@/runtime/households";
import { refresh } from "@/runtime/refresh";
import { setAppState } from "../device/appState";
import { background } from "../device/backgroundSync";
import { resetRegion } from "../device/localization";
import { countOpenRequests, network } from "../device/networking";
import { notifications } from "../device/notifications";

// The server and the other phones run as plain Node, outside the React Native that Jest sets up.
export const requireInNode = process.getBuiltinModule("node:module").createRequire(module.filename);
const { at, createWorld } = requireInNode("../../../e2e/support/world.js");

export { at };

configure({ asyncUtilTimeout: 10_000 });

// As `index.js` does when the bundle loads.
defineBackgroundWork();

/**
 * Gives each test of a file the browser tests' `world`: a real server, members to set a scene
 * with, and `setTime`, which here moves this phone's clock too. The phone starts each test empty.
 */
export function setUpWorld(serverOptions) {
  const world = {};

  beforeEach(async () => {
    Object.assign(world, await createWorld(null, serverOptions));
    Date.now = world.now;
    // Answers from a real server arrive when they do, not inside React's `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await Promise.all([households.open(), updateReminderAccess()]);
  });

  afterEach(async () => {
    cleanup();
    network.failuresAhead = 0;
    setAppState("background");
    for (const { session } of households.clients) {
      await session.forget(null);
      await session.dismissFarewell();
    }
    [useArrival, usePreferences].forEach((store) => store.setState(store.getInitialState()));
    await waitFor(() => expect(background.runningTasks).toBe(0));
    await refresh();
    background.reset();
    notifications.reset();
    resetRegion();
    await world.close();
    // One that ended after the file's last test would call into a React Native that is gone.
    await waitFor(() => expect(countOpenRequests()).toBe(0));
  });

  return world;
}

/** Adds a member's household to this phone, with the log already synced. */
export async function signIn(member) {
  const credentials = await member.client.session.getCredentials();
  await households.add(({ session }) => session.begin(credentials));
  await activeClient().engine.syncOnce();
}

/** The events that the server holds for a member's household. */
export const feedingsOnServer = async (member) =>
  (await (await member.client.session.connect()).pull({})).events;
