/** A tap this soon after another, and this near to it in points, is the second half of a double tap. */
export const DOUBLE_TAP = { withinMs: 500, reach: 26 };
