import { editsOf } from "@pet-feeding-log/rules/records/edits";
import { toInstant } from "@pet-feeding-log/rules/time/zones";
import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { startServer } from "../../backend/src/server.js";
import { openPhone } from "../../mobile/sync/test/device.js";

export const ZONE = "Europe/London";
export const TODAY = "2027-01-12";

/** An instant from "07:40" (today) or "2027-01-11 18:05", in the household's zone. */
export function at(moment) {
  const [time, date = TODAY] = moment.split(" ").reverse();
  return toInstant(date, time, ZONE);
}

export const WEB_APP = fileURLToPath(new URL("../../mobile/dist", import.meta.url));

const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: ZONE,
  serviceWorkers: "block",
};

/** Puts a member's sign-in into a browser, which then syncs like a reinstalled app. */
export async function signIn(page, credentials, place = 0) {
  await page.goto(`${credentials.serverUrl}/icon-192.png`);
  const item = place === 0 ? "credentials" : `credentials.${place}`;
  await page.evaluate(
    async ([key, value]) => {
      const opening = indexedDB.open("pet-feeding-log-keychain");
      opening.onupgradeneeded = () => opening.result.createObjectStore("keychain");
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const writing = opening.result.transaction("keychain", "readwrite");
      writing.objectStore("keychain").put(value, key);
      await new Promise((resolve) => (writing.oncomplete = resolve));
    },
    [item, credentials],
  );
}

/** A real server and any number of phones, all on one clock that a test can set. */
export async function createWorld(browser, serverOptions = {}) {
  let clockShift = at("05:00") - Date.now();
  const now = () => Date.now() + clockShift;
  const options = { port: 0, memory: true, billing: "local", webDir: WEB_APP, now };
  let server = await startServer({ ...options, ...serverOptions });
  const contexts = [];
  const faults = [];

  /** A browser with nothing stored. `settings` are Playwright's context options. */
  async function newPhone(settings = {}) {
    const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...settings });
    contexts.push(context);
    await context.clock.setSystemTime(now());
    context.on("weberror", (fault) => faults.push(fault.error().stack));
    context.on("request", (request) => {
      const ours = settings.baseURL ?? server.url;
      const isOutside = /^https?:/.test(request.url()) && !request.url().startsWith(ours);
      if (isOutside) faults.push(`Called an outside host: ${request.url()}`);
    });
    return context.newPage();
  }

  /** A member driven through the app's own client, for setting a scene without the screens. */
  async function enrol(enter) {
    const client = await openPhone({ now });
    await enter(client.membership);
    await client.engine.syncOnce();

    /** Runs an action on the client, up to date before and after. */
    async function act(action) {
      await client.engine.syncOnce();
      const result = await action(client);
      await client.engine.syncOnce();
      return result;
    }

    return {
      client,
      act,

      /** `meals` maps labels to times. Resolves to the pet. */
      async addPet(name, { meals = { Breakfast: "07:30", Dinner: "18:00" }, ...details } = {}) {
        const slots = Object.entries(meals).map(([label, timeOfDay]) => {
          return { id: randomUUID(), label, timeOfDay };
        });
        const values = { id: randomUUID(), name, species: "dog", slots, ...details };
        await act(({ queueing }) =>
          queueing.editDocuments("pets", editsOf("pets", undefined, values)),
        );
        return client.store.getState().view.pets.find((pet) => pet.id === values.id);
      },

      /** Resolves to the event. */
      feed: async (pet, moment) =>
        (await act(({ feedings }) => feedings.log([{ pet, at: at(moment) }])))[0],

      async invite(displayName, accessUntil) {
        const { code } = await client.membership.invite(accessUntil);
        return enrol((membership) => membership.join({ serverUrl: server.url, displayName, code }));
      },

      /** Opens the app as this member, in a browser of its own. */
      async open(path = "/", settings = {}) {
        const page = await newPhone(settings);
        await signIn(page, await client.session.getCredentials());
        await page.goto("/");
        await page.getByRole("heading", { name: "Today", exact: true }).waitFor();
        if (path !== "/") await page.goto(path);
        return page;
      },
    };
  }

  return {
    url: server.url,
    now,
    faults,
    newPhone,

    /** Creates a household, and resolves to its first member. */
    household: (displayName = "Sam") =>
      enrol((membership) =>
        membership.create({ serverUrl: server.url, displayName, timeZone: ZONE }),
      ),

    /** Moves every clock. Time runs on from there. */
    async setTime(moment) {
      clockShift = at(moment) - Date.now();
      await Promise.all(contexts.map((context) => context.clock.setSystemTime(now())));
    },

    /** Puts an empty server at the same address, as after a lost disk. */
    async replaceServer() {
      const port = Number(new URL(server.url).port);
      await server.close();
      server = await startServer({ ...options, ...serverOptions, port });
    },

    async close() {
      await Promise.all(contexts.map((context) => context.close()));
      await server.close();
    },
  };
}
