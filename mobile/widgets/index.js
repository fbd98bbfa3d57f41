// A browser has no widget. `index.android.js` and `index.ios.js` take this file's place on phones.

/**
 * Takes `logs` (see `runtime/refresh.js`) and shows them on the Home Screen. Android's also takes
 * the ids of the pets whose "Fed" button was just stopped by the guard.
 */
export async function showOnWidget() {}

/** Takes `{ onUpdate, onFeed }`, to call when the system wakes the app for a widget. */
export function handleWidgetEvents() {}
