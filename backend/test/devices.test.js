import { LIMITS } from "@pet-feeding-log/rules/limits";
import {
  addDevice,
  createHousehold,
  join,
  newFamily,
  newSam,
  outcome,
  phoneOf,
  recover,
  request,
} from "./support/phone.js";
import { newEvent, times } from "./support/records.js";
import { DAY, describeServer } from "./support/servers.js";

const IPHONE =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1";

const devicesOf = async (phone) => (await phone.send("GET", "/devices")).body.devices;
const idOf = async (phone) => (await devicesOf(phone)).find((one) => one.isThisDevice).id;
const signOut = async (phone, other) => phone.send("DELETE", `/devices/${await idOf(other)}`);

describeServer("Another device", (server) => {
  test("signs in as the same member, beside the first, and is listed by name", async () => {
    const { sam, alex, milo } = await newFamily(server);
    const event = await sam.save("events", newEvent(milo));
    server.time += 1000;
    const body = { code: await sam.deviceLink(), deviceId: "tablet" };
    const headers = { "User-Agent": IPHONE };
    const second = phoneOf(server, await request(server, "POST", "/devices", { body, headers }));

    expect(await second.push("events", { ...event, revision: 1 })).toEqual(["200"]);
    expect((await sam.pull()).members).toHaveLength(2);
    expect(await devicesOf(sam)).toMatchObject([
      { name: null, isThisDevice: true },
      { name: "iPhone, Safari", isThisDevice: false, addedAt: "2027-03-01T05:00:01.000Z" },
    ]);
    expect(outcome(await signOut(alex, second))).toBe("404 unknown_device");
  });

  test("has a link that works once, for ten minutes, and is no invite", async () => {
    const sam = await newSam(server);
    const [code, late] = [await sam.deviceLink(), await sam.deviceLink()];
    expect(outcome(await join(server, code))).toBe("404 invite_unknown");
    expect(outcome(await addDevice(server, await sam.invite()))).toBe("404 invite_unknown");

    const answers = await Promise.all(times(3, () => addDevice(server, code)));
    expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
    server.time += LIMITS.deviceLinkMinutes * 60_000;
    expect(outcome(await addDevice(server, late))).toBe("410 invite_expired");
  });

  test("can ask again after a lost answer, until its token is used", async () => {
    const sam = await newSam(server);
    const code = await sam.deviceLink();
    const ask = () => addDevice(server, code, { deviceId: "tablet" });
    await ask();

    expect(await devicesOf(phoneOf(server, await ask()))).toHaveLength(2);
    expect(outcome(await ask())).toBe("410 invite_expired");
  });

  test("is refused past the limit, also with a link made before", async () => {
    const sam = await newSam(server);
    const code = await sam.deviceLink();
    await Promise.all(times(LIMITS.devicesPerMember - 1, () => sam.addDevice()));
    expect(outcome(await addDevice(server, code))).toBe("409 limit_reached");
    expect(outcome(await sam.send("POST", "/device-links"))).toBe("409 limit_reached");
  });

  test("takes the invites with it when it is signed out, and the key only if it held it", async () => {
    const sam = await newSam(server);
    const [first, second] = [await sam.addDevice(), await sam.addDevice()];
    const [key, code] = [await second.recoveryKey(), await first.invite()];
    const held = await first.hold();

    await signOut(sam, first);
    expect(outcome(await held.answer)).toBe("401 unknown_token");
    expect(outcome(await join(server, code))).toBe("410 invite_expired");
    expect((await sam.find("members", sam.memberId)).recoveryKeyId).not.toBeNull();

    await signOut(sam, second);
    expect(outcome(await recover(server, key))).toBe("404 recovery_key_unknown");
    expect((await sam.find("members", sam.memberId)).recoveryKeyId).toBeNull();
  });

  test("cannot put back a key that the other has replaced", async () => {
    const sam = await newSam(server);
    const recoveryKey = await sam.recoveryKey();
    await (await sam.addDevice()).recoveryKey();
    const answer = await sam.send("PUT", "/recovery-key", { recoveryKey });
    expect(outcome(answer)).toBe("409 recovery_key_replaced");
  });
});

describeServer("A browser's cookie", (server) => {
  const setCookieOf = ({ headers }) => headers.get("Set-Cookie");
  const cookieOf = (answer) => setCookieOf(answer).split(";")[0];
  const resume = (...cookies) =>
    request(server, "POST", "/resume", { headers: { Cookie: cookies.join("; ") } });

  test("is hidden from scripts, other sites and other routes", async () => {
    const answer = await createHousehold(server);
    expect(setCookieOf(answer).split("; ")).toEqual(
      expect.arrayContaining(["HttpOnly", "SameSite=Strict", "Path=/resume", "Max-Age=34560000"]),
    );
    expect(setCookieOf(answer)).not.toContain("Secure");
    const sync = await request(server, "GET", "/sync", { headers: { Cookie: cookieOf(answer) } });
    expect(outcome(sync)).toBe("401 unknown_token");

    const options = { token: answer.body.token, headers: { Origin: "https://pets.example" } };
    expect(setCookieOf(await request(server, "PUT", "/resume", options))).toContain("; Secure");
  });

  test("gives back the session of each household", async () => {
    const answers = [await createHousehold(server), await createHousehold(server)];
    const { body } = await resume("theme=dark", ...answers.map(cookieOf));
    expect(body.sessions).toEqual(answers.map((answer) => answer.body));
    expect((await resume()).body).toEqual({ sessions: [] });
  });

  test.each([
    ["a removal", (sam, kim) => sam.remove(kim)],
    ["the last day", () => (server.time += DAY)],
    ["a recovery", async (_sam, kim) => recover(server, await kim.recoveryKey())],
    ["a sign-out", async (_sam, kim) => signOut(await kim.addDevice(), kim)],
  ])("ends with %s, and is then cleared", async (_how, endAccess) => {
    const sam = await newSam(server);
    const joined = await join(server, await sam.invite("2027-03-01"));
    await endAccess(sam, phoneOf(server, joined));

    const answer = await resume(cookieOf(joined));
    expect(answer.body.sessions).toEqual([]);
    expect(setCookieOf(answer)).toContain("Expires=Thu, 01 Jan 1970");
  });

  test("gives nothing for a button's token", async () => {
    const { householdId, token } = await (await newSam(server)).addButton();
    expect((await resume(`household-${householdId}=${token}`)).body.sessions).toEqual([]);
  });
});
