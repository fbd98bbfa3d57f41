import { defaultServerUrl as serverUrl } from "@/platform/server";
import { activeClient, households } from "./households";

// A browser may clear this site's stored data by itself. The server has given it a cookie for each
// household, which scripts cannot read but can exchange for the session.

/** Set when the person has emptied the app on purpose. It is cleared along with the other data. */
const STARTED_OVER = "startedOver";
/** Set until every cookie has been exchanged, so that a failure is made good at the next launch. */
const RESUMING = "resuming";
const LONGEST_WAIT_MS = 2000;

const isHeld = ({ householdId }) =>
  households.joined().some(({ store }) => store.getState().account.householdId === householdId);

async function resume() {
  localStorage.setItem(RESUMING, "true");
  for (const session of await activeClient().membership.exchangeCookies(serverUrl)) {
    if (isHeld(session)) continue;
    await households.add(({ membership }) => membership.adopt({ ...session, serverUrl }));
  }
  localStorage.removeItem(RESUMING);
}

async function renew({ engine, session }) {
  await engine.caughtUp(LONGEST_WAIT_MS);
  await (await session.connect()).renewCookie();
}

/** Renews the cookies, or signs in with them if the browser has lost its households. */
export async function staySignedIn() {
  for (const { session } of households.clients) {
    session.onEnd((reason) => reason || localStorage.setItem(STARTED_OVER, "true"));
  }
  // A request that fails here is made again at the next launch.
  const ignore = () => {};
  for (const client of households.joined()) renew(client).catch(ignore);
  const mayLackOne = households.joined().length === 0 || localStorage.getItem(RESUMING);
  if (!mayLackOne || localStorage.getItem(STARTED_OVER)) return;

  // If the server is slow, Onboarding shows, and gives way when the answer comes.
  const patience = new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS));
  await Promise.race([resume().catch(ignore), patience]);
}
