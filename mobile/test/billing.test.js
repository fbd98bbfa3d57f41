import { UnreachableError } from "@/api/errors";
import { createLocalBilling } from "@/platform/billing";
import { describeBilling } from "./support/billingContract";
import { setUpWorld } from "./support/world";

const world = setUpWorld();
const running = [];
afterEach(() => running.splice(0).forEach(({ engine }) => engine.stop()));

describeBilling("The local test purchase", async () => {
  const sam = await world.household();
  const alex = await sam.invite("Alex");
  const confirm = jest.fn(async () => true);
  const purchase = jest.fn((api) => api.purchase());

  function billingOf({ client }) {
    async function connect() {
      const api = await client.session.connect();
      return { ...api, purchase: () => purchase(api) };
    }
    running.push(client);
    client.engine.start();
    return createLocalBilling({ client: { ...client, session: { connect } }, confirm });
  }
  const noAnswer = () => Promise.reject(new UnreachableError());

  return {
    billing: billingOf(sam),
    onAnotherPhone: () => billingOf(alex),
    cancelNext: () => confirm.mockResolvedValueOnce(false),
    failNext: () => purchase.mockImplementationOnce(noAnswer),
    loseNextAnswer: () => purchase.mockImplementationOnce((api) => api.purchase().then(noAnswer)),
    lapse: () => world.setTime("2027-02-12 05:00"),
  };
});
