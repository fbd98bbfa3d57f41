import { linkPrefixes } from "@/platform/server";
import { INSIDE, OUTSIDE, TABS } from "./routes";

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

// The first screen lies beneath any linked one, so that Back has somewhere to go.
const CONFIGS = {
  outside: { initialRouteName: "Onboarding", screens: pathsOf(OUTSIDE) },
  loading: { screens: { FirstSync: "" } },
  inside: {
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(INSIDE) },
  },
};

export const linkingFor = (stage) => ({ prefixes: linkPrefixes, config: CONFIGS[stage] });
