/** Phones apply the system font size by themselves. */
export const textScale = 1;
