// A browser has no widget. `index.android.js` and `index.ios.js` take this file's place on phones.

/** Shows `log` (see `runtime/refresh.js`) on the Home Screen. Null blanks the widget. */
export async function showOnWidget() {}

/** Runs `work` whenever the system wakes the app to redraw a widget. */
export function onWidgetUpdate() {}
