import { networkInterfaces } from "node:os";

/** Home routers hand out 192.168 first of all. The other ranges are as often Docker's or a VPN's. */
const LIKELIEST_FIRST = [/^192\.168\./, /^10\./, /./];

const rankOf = (address) => LIKELIEST_FIRST.findIndex((range) => range.test(address));

/** This machine's addresses on its networks, the likeliest to be the home network first. */
export function networkAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address)
    .sort((a, b) => rankOf(a) - rankOf(b));
}
