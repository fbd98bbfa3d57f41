import { API_VERSION } from "@pet-feeding-log/rules/records/collections";
import { newFamily, outcome, request } from "./support/phone.js";
import { newEvent } from "./support/records.js";
import { serversPerTest } from "./support/servers.js";

const start = serversPerTest();
let server, sam, milo;

beforeEach(async () => {
  server = await start({ memory: true });
  ({ sam, milo } = await newFamily(server));
});

const feed = (headers) =>
  request(server, "POST", "/events", {
    token: sam.token,
    headers,
    body: { events: [newEvent(milo)] },
  });

test("every answer says which version gave it, refusals too", async () => {
  const answers = [
    await sam.send("GET", "/sync"),
    await request(server, "GET", "/sync"),
    await request(server, "POST", "/nowhere"),
    await request(server, "POST", "/join", { text: "{" }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 401, 404, 400]);
  for (const { headers } of answers) expect(headers.get("Api-Version")).toBe(`${API_VERSION}`);
  expect(answers[0].body.apiVersion).toBe(API_VERSION);
});

test("an app of this version is served, and so is a script that states none", async () => {
  const type = `application/vnd.pet-feeding-log.v${API_VERSION}+json`;
  await feed({ "Api-Version": API_VERSION, "Content-Type": type });
  await feed();
  expect((await sam.pull()).events).toHaveLength(2);
});

test.each([
  [API_VERSION + 1, "426 update_server"],
  [API_VERSION - 1, "426 update_app"],
  ["latest", "400 invalid Api-Version"],
])("an app of version %s gets %s, and nothing is stored", async (version, expected) => {
  expect(outcome(await feed({ "Api-Version": version }))).toBe(expected);
  expect((await sam.pull()).events).toEqual([]);
});
