/** A page's pickers each take a colour scheme of their own. */
export function shareTheme() {}
