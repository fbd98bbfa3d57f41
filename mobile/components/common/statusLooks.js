const DONE = { icon: "check", tone: "fed" };
const DOUBLED = { icon: "check-all", tone: "attention" };
const CLASHING = { icon: "alert", tone: "attention" };
const LEFT_OUT = { icon: "skip-next-circle", tone: "secondary" };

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
  refused: { icon: "alert-circle", tone: "attention" },
  fedTwice: DOUBLED,
  fedMore: DOUBLED,
  givenTwice: DOUBLED,
  givenMore: DOUBLED,
  tooClose: DOUBLED,
  tooCloseDose: DOUBLED,
  skippedButFed: CLASHING,
  withheldButGiven: CLASHING,
  missed: { icon: "clock-alert-outline", tone: "attention" },
  skipped: LEFT_OUT,
  withheld: LEFT_OUT,
  automatic: { icon: "robot", tone: "secondary" },
  away: { icon: "bag-suitcase", tone: "secondary" },
  untracked: { icon: "minus", tone: "secondary" },
};
