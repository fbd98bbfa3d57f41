import { getNetworkStateAsync } from "expo-network";
import { activeClient } from "@/runtime/households";
import { network } from "./device/networking";
import { requireInNode, setUpWorld, signIn } from "./support/world";

// Requests as React Native makes them, which differs from Node and from a browser.

const { withImpostor } = requireInNode("../../sync/test/impostor.js");

const world = setUpWorld();

async function feedMilo() {
  const sam = await world.household();
  const pet = await sam.addPet("Milo");
  await signIn(sam);
  const client = activeClient();
  await client.feedings.log([{ pet, at: Date.now() }]);
  return client;
}

test("a redirect that drops the token is not taken for a lost sign-in", async () => {
  const { engine, session, store } = await feedMilo();
  await withImpostor(
    (request, response) => response.writeHead(308, { Location: world.url + request.url }).end(),
    async (url) => {
      await session.changeAddress(url);
      await expect(engine.syncOnce()).rejects.toMatchObject({ trouble: "notOurs" });
    },
  );
  expect(store.getState().outbox.map((item) => item.failure)).toEqual([undefined]);
  await session.changeAddress(world.url);
  await engine.syncOnce();
  expect(store.getState().outbox).toEqual([]);
});

test("the server's own refusal is still believed", async () => {
  const { membership } = await feedMilo();
  await expect(membership.leave()).rejects.toMatchObject({ code: "last_member" });
});

test.each([
  ["offline", { isConnected: false, isInternetReachable: false }],
  ["unreachable", { isConnected: true, isInternetReachable: false }],
])("a failed request is %s when the system reports %j", async (trouble, state) => {
  const { engine } = await feedMilo();
  getNetworkStateAsync.mockResolvedValueOnce(state);
  network.failuresAhead = 1;
  await expect(engine.syncOnce()).rejects.toMatchObject({ trouble });
});
