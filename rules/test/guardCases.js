const CLOSE_MEALS = { First: "07:00", Second: "09:00" };

/**
 * The guard's examples, run against the rules and again through the screens. A case with no `logs`
 * must ask. `logs` is the meal that the tap is logged to, or null for none.
 */
export const GUARD_CASES = [
  { name: "the same meal", fed: "07:40", tap: "07:45" },
  { name: "the meal nearest a late tap", fed: "06:00", tap: "09:05" },
  { name: "an afternoon extra", fed: "07:30", tap: "14:00", logs: null },
  { name: "two late feedings", fed: "09:05", tap: "09:20" },
  { name: "an early dinner, then dinner", fed: "16:00", tap: "18:00" },
  { name: "a lunchtime extra, then dinner", fed: "13:00", tap: "18:00", logs: "Dinner" },
  { name: "two meals minutes apart", meals: CLOSE_MEALS, fed: "07:55", tap: "08:05" },
  {
    name: "two close meals on time",
    meals: CLOSE_MEALS,
    fed: "07:00",
    tap: "08:45",
    logs: "Second",
  },
];
