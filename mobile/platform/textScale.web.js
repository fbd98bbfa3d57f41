const DEFAULT_ROOT_PIXELS = 16;

/** Sizes reach the page in pixels, which ignore the browser's font size unless multiplied by it. */
export const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PIXELS;
