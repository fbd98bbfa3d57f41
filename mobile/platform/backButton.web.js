// React Navigation counts the browser's history entries, so a sheet cannot have one of its own.
// Instead, a Back that is meant for a sheet is hidden from the navigator, and undone.

const handlers = [];

/** The navigator's ids of the history entries that lead to this one, as of the last tap. */
const trail = [];

let hasTwin = false;
let isUndoing = false;

function noteEntry() {
  if (isUndoing) return;
  const id = history.state?.id;
  const index = trail.indexOf(id);
  if (index === -1) trail.push(id);
  else trail.length = index + 1;
}

/** Back from the first entry would leave the page, which cannot be undone. So it gets a twin. */
function keepBackInPage() {
  const { state } = history;
  if (hasTwin || trail.length > 1) return;
  history.replaceState({ ...state, isBeforeTwin: true }, "");
  history.pushState(state, "");
  hasTwin = true;
}

function stepsBackTo({ id, isBeforeTwin }) {
  if (isBeforeTwin) return trail.length;
  return trail.includes(id) ? trail.length - 1 - trail.indexOf(id) : 0;
}

function onStep(event) {
  const entry = history.state ?? {};
  if (isUndoing) {
    isUndoing = false;
  } else if (handlers.length > 0 && stepsBackTo(entry) > 0) {
    isUndoing = true;
    history.go(stepsBackTo(entry));
    handlers.at(-1)();
  } else if (entry.isBeforeTwin) {
    // The twins are one place to the user, so this Back carries on past the first of them.
    history.replaceState({ id: entry.id }, "");
    hasTwin = false;
    history.back();
  } else return;
  event.stopImmediatePropagation();
}

// Added before the navigator's own listener, and so called first.
addEventListener("popstate", onStep);
for (const type of ["click", "keydown", "input"]) addEventListener(type, noteEntry, true);

/** Gives Back to `onBack` until the returned function is called. The latest caller comes first. */
export function interceptBack(onBack) {
  handlers.push(onBack);
  keepBackInPage();
  return () => handlers.splice(handlers.indexOf(onBack), 1);
}
