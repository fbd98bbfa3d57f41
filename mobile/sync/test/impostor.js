import { once } from "node:events";
import { createServer } from "node:http";

/** Something other than our server, in the way of every request. */
export async function withImpostor(handle, work) {
  const impostor = createServer(handle).listen(0, "127.0.0.1");
  await once(impostor, "listening");
  try {
    await work(`http://127.0.0.1:${impostor.address().port}`, impostor);
  } finally {
    impostor.close().closeAllConnections();
  }
}
