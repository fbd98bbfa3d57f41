import { randomUUID } from "node:crypto";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { newPet } from "./records.js";
import { until } from "./waiting.js";

/** One HTTP request. `text` is a body to send as it is. */
export async function request(server, method, path, { token, body, text, headers, signal } = {}) {
  const response = await fetch(server.url + path, {
    method,
    signal,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: text ?? JSON.stringify(body),
  });
  const answer = await response.text();
  const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
  const { status } = response;
  return { status, headers: response.headers, body: isJson ? JSON.parse(answer) : answer };
}

/** An answer or a record's result in a few words, such as "410 invite_expired" or "200". */
export function outcome(answer) {
  const { code, field } = answer.status >= 400 ? (answer.body ?? answer) : {};
  return [answer.status, code, code === "invalid" && field].filter(Boolean).join(" ");
}

function bodyOf(answer, status) {
  if (answer.status !== status) throw new Error(`Expected ${status}, got ${outcome(answer)}`);
  return answer.body;
}

/** A signed-in member, as the server sees one. */
export class Phone {
  constructor(server, { token, householdId, memberId }) {
    Object.assign(this, { server, token, householdId, memberId });
  }

  /** The same member, talking to another server. */
  via(server) {
    return new Phone(server, this);
  }

  send(method, path, body) {
    return request(this.server, method, path, { token: this.token, body });
  }

  /** The outcome of each record. */
  async push(collection, ...records) {
    const { method, path } = COLLECTIONS[collection];
    const answer = await this.send(method.toUpperCase(), path, { [collection]: records });
    return bodyOf(answer, 200).results.map(outcome);
  }

  /** Pushes a record that must be accepted. */
  async save(collection, record) {
    await this.saveAll(collection, [record]);
    return record;
  }

  /** Pushes any number of records, all of which must be accepted. */
  async saveAll(collection, records) {
    for (let at = 0; at < records.length; at += LIMITS.recordsPerPush) {
      const results = await this.push(collection, ...records.slice(at, at + LIMITS.recordsPerPush));
      const refused = results.find((result) => result !== "200");
      if (refused) throw new Error(`Expected 200, got ${refused}`);
    }
  }

  addPet(fields) {
    return this.save("pets", newPet(fields));
  }

  async pull(since = "") {
    return bodyOf(await this.send("GET", `/sync?since=${since}`), 200);
  }

  async pullPages(since) {
    const page = await this.pull(since);
    return page.hasMore ? [page, ...(await this.pullPages(page.cursor))] : [page];
  }

  async find(collection, id) {
    return (await this.pull())[collection].find((record) => record.id === id);
  }

  /**
   * Starts a held sync from the present, waits until the server's log says that it is held, and
   * gives its coming `answer`. That rejects before the wait is up, so an answer proves a wake-up.
   */
  async hold() {
    const path = `/sync?since=${(await this.pull()).cursor}&wait=25`;
    const options = { token: this.token, signal: AbortSignal.timeout(20_000) };
    const countHolds = () => this.server.log.split(`"${this.memberId}","msg":"holding"`).length;
    const before = countHolds();
    const answer = request(this.server, "GET", path, options);
    let early;
    answer.then(
      (given) => (early = given),
      () => {},
    );
    await until(() => early || countHolds() > before);
    if (early) throw new Error(`The sync was not held: ${outcome(early)}`);
    return { answer };
  }

  async invite(accessUntil) {
    return bodyOf(await this.send("POST", "/invites", accessUntil && { accessUntil }), 201).code;
  }

  /** With `accessUntil`, a guest. */
  async addMember(displayName, accessUntil) {
    const code = await this.invite(accessUntil);
    return phoneOf(this.server, await join(this.server, code, { displayName }));
  }

  async deviceLink() {
    return bodyOf(await this.send("POST", "/device-links"), 201).code;
  }

  /** The same member, on another device. */
  async addDevice() {
    return phoneOf(this.server, await addDevice(this.server, await this.deviceLink()));
  }

  /** A `Phone` that holds a button's token, and has its `id`. */
  async addButton(name = "Kitchen button") {
    const { id, token } = bodyOf(await this.send("POST", "/buttons", { name }), 201);
    return Object.assign(new Phone(this.server, { ...this, token }), { id });
  }

  /** The outcome of a sync, which tells whether this token still works. */
  async standing() {
    return outcome(await this.send("GET", "/sync"));
  }

  remove({ memberId }) {
    return this.send("DELETE", `/members/${memberId}`);
  }

  async buyPro() {
    return bodyOf(await this.send("POST", "/billing/purchase"), 200).proUntil;
  }

  async recoveryKey() {
    return bodyOf(await this.send("POST", "/recovery-key"), 201).recoveryKey;
  }
}

export const phoneOf = (server, answer) => new Phone(server, bodyOf(answer, 201));

export function createHousehold(server, fields) {
  const body = { deviceId: randomUUID(), displayName: "Sam", timeZone: "Europe/London", ...fields };
  return request(server, "POST", "/households", { body });
}

export function join(server, code, fields) {
  const body = { code, deviceId: randomUUID(), displayName: "Alex", ...fields };
  return request(server, "POST", "/join", { body });
}

export function recover(server, recoveryKey, fields) {
  const body = { recoveryKey, deviceId: randomUUID(), ...fields };
  return request(server, "POST", "/recover", { body });
}

export function addDevice(server, code, fields) {
  return request(server, "POST", "/devices", { body: { code, deviceId: randomUUID(), ...fields } });
}

/** Sam, alone in a new household in London. */
export const newSam = async (server, fields) =>
  phoneOf(server, await createHousehold(server, fields));

/** Sam and Alex, with their pet Milo. */
export async function newFamily(server) {
  const sam = await newSam(server);
  return { sam, alex: await sam.addMember("Alex"), milo: await sam.addPet() };
}
