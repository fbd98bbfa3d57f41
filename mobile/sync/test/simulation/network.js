import { UnreachableError } from "../../../api/errors.js";

const ignore = () => {};

/**
 * Holds every request and every answer until the simulation says what becomes of it, so that a seed
 * decides the order of events. `onPush(collection, records, results)` sees what the server did.
 */
export function createNetwork({ random, onPush }) {
  let packets = [];
  const everyWrite = [];

  const take = (packet) => (packets = packets.filter((other) => other !== packet));
  const fail = (packet) => packet.reject(new UnreachableError());
  const echo = ({ call }) => packets.push({ call, resolve: ignore, reject: ignore });

  /** A pull is answered as if its wait had just run out, and no signal reaches the real request. */
  async function send({ name, args: [first, second], send: sendForReal }) {
    const unheld = { pull: [{ since: first?.since, recent: first?.recent }], pullOlder: [first] };
    const args = unheld[name] ?? [first, second];
    const answer = await sendForReal({ args });
    if (name === "push") onPush(first, second, answer);
    return answer;
  }

  /** Takes a request to the server, or an answer back to its phone. */
  async function advance(packet) {
    if (packet.handOver) {
      take(packet);
      return packet.handOver();
    }
    packet.handOver = await send(packet.call).then(
      (answer) => () => packet.resolve(answer),
      (error) => () => packet.reject(error),
    );
  }

  function lose(packet) {
    take(packet);
    fail(packet);
  }

  /** The phone gives up, but the request may still arrive, however late. */
  function timeOut(packet) {
    echo(packet);
    lose(packet);
  }

  return {
    carry(call) {
      if (call.name === "push") everyWrite.push({ call });
      return new Promise((resolve, reject) => packets.push({ call, resolve, reject }));
    },

    async step() {
      const fate = random.weighted([
        [22, advance],
        [1, lose],
        [1, timeOut],
        [1, echo],
      ]);
      if (packets.length > 0) await fate(random.pick(packets));
    },

    /** Any push ever made may turn up again, whatever has become of the server since. */
    replay: () => everyWrite.length > 0 && echo(random.pick(everyWrite)),

    async advanceAll() {
      for (const packet of [...packets]) await advance(packet);
    },
  };
}
