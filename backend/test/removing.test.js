import { SERVER_LIMITS } from "../src/limits.js";
import { join, newFamily, newSam, outcome } from "./support/phone.js";
import { describeServer, serversPerTest } from "./support/servers.js";

const presentNames = async (phone) =>
  (await phone.pull()).members.flatMap((one) => (one.removedAt ? [] : one.displayName)).sort();

const removeKeeping = (phone, { memberId }, kept) =>
  phone.send("DELETE", `/members/${memberId}?keep=${kept.map((one) => one.memberId).join(",")}`);

describeServer("Whoever a removed member let in", (server) => {
  /** Sam let in Alex, who let in Kim, who let in Lee. */
  async function newLine() {
    const { sam, alex } = await newFamily(server);
    const kim = await alex.addMember("Kim");
    return { sam, alex, kim, lee: await kim.addMember("Lee") };
  }

  test("goes with them, and so do their buttons", async () => {
    const { sam, alex, kim, lee } = await newLine();
    const [button, samsButton] = [await lee.addButton(), await sam.addButton()];
    await kim.remove(kim);
    await sam.remove(alex);

    expect(await presentNames(sam)).toEqual(["Sam"]);
    expect(await lee.standing()).toBe("403 member_removed");
    expect(await button.standing()).toBe("401 unknown_token");
    expect((await sam.send("GET", "/buttons")).body.buttons).toMatchObject([{ id: samsButton.id }]);
  });

  test("stays if the remover keeps them, with those whom they let in", async () => {
    const { sam, alex, kim } = await newLine();
    await alex.addMember("Alex again");
    expect(outcome(await removeKeeping(sam, alex, [kim]))).toBe("204");
    expect(await presentNames(sam)).toEqual(["Kim", "Lee", "Sam"]);
  });

  test("stays when the member leaves, or is removed by someone they let in", async () => {
    const { sam, alex, kim } = await newLine();
    await sam.addMember("Max");
    await kim.remove(sam);
    await alex.remove(alex);
    expect(await presentNames(kim)).toEqual(["Kim", "Lee", "Max"]);
  });

  test("stays when the owner is removed by someone who came in another way", async () => {
    const { sam, alex, kim } = await newLine();
    const max = await sam.addMember("Max");
    await sam.remove(sam);
    await max.remove(alex);
    expect(await presentNames(kim)).toEqual(["Kim", "Lee", "Max"]);
  });

  test("goes with a repeated removal, even if the member has left meanwhile", async () => {
    const { sam, alex } = await newLine();
    await alex.remove(alex);
    await removeKeeping(sam, alex, [sam]);
    expect(await presentNames(sam)).toEqual(["Sam"]);
  });
});

describe("What removals leave behind", () => {
  const start = serversPerTest();
  const usualLimits = { ...SERVER_LIMITS };
  afterEach(() => Object.assign(SERVER_LIMITS, usualLimits));

  test("ended invites are forgotten once there are too many", async () => {
    SERVER_LIMITS.rememberedInvites = 2;
    const server = await start({ memory: true });
    const sam = await newSam(server);
    const ended = await sam.invite();
    await sam.remove(await sam.addMember("Alex"));
    expect(outcome(await join(server, ended))).toBe("410 invite_expired");

    await sam.invite();
    expect(outcome(await join(server, ended))).toBe("404 invite_unknown");
  });

  test("former members count toward a limit", async () => {
    SERVER_LIMITS.membersEverJoined = 3;
    const server = await start({ memory: true });
    const sam = await newSam(server);
    for (const name of ["Alex", "Kim"]) await sam.remove(await sam.addMember(name));
    expect(outcome(await join(server, await sam.invite()))).toBe("409 limit_reached");
  });
});
