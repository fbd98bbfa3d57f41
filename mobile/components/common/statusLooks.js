const DONE = { icon: "check", tone: "fed" };
const DOUBLED = { icon: "check-all", tone: "attention" };
const PASSED = { icon: "clock-alert-outline", tone: "attention" };

/**
 * The `Pill` of each status of a meal or a dose. Calm on purpose: one that is hours away is
 * neutral, and a missed one is amber, not red.
 */
export const STATUS_LOOKS = {
  due: { icon: "clock-outline", tone: "secondary" },
  dueNow: { icon: "clock-outline", tone: "primary" },
  fed: DONE,
  late: DONE,
  early: DONE,
  given: DONE,
  fedTwice: DOUBLED,
  givenTwice: DOUBLED,
  missed: PASSED,
  skipped: { icon: "skip-next-circle", tone: "secondary" },
  untracked: { icon: "minus", tone: "secondary" },
};
