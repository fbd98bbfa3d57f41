// The first match of each list wins, since most browsers also claim to be the ones after them.
// The phone app's requests name only their system's HTTP library: okhttp or CFNetwork.
const BROWSERS = [
  ["Edge", /Edg(A|iOS)?\//],
  ["Samsung Internet", /SamsungBrowser\//],
  ["Firefox", /Firefox\/|FxiOS\//],
  ["Chrome", /Chrome\/|CriOS\//],
  ["Safari", /AppleWebKit\//],
];
const SYSTEMS = [
  ["iPhone", /iPhone/],
  ["iPad", /iPad/],
  ["iOS", /CFNetwork\//],
  ["Android", /Android|okhttp\//],
  ["Mac", /Macintosh/],
  ["Windows", /Windows/],
  ["Chromebook", /CrOS/],
  ["Linux", /Linux/],
];

/** Enough for a member to tell their devices apart, such as "iPhone, Safari". Null if unknown. */
export function deviceNameOf(req) {
  const agent = req.headers["user-agent"] ?? "";
  const names = [SYSTEMS, BROWSERS].map((list) => list.find(([, sign]) => sign.test(agent))?.[0]);
  return names.filter(Boolean).join(", ") || null;
}
