// React Navigation counts the browser's history entries, so a sheet cannot have one of its own.
// Back is cancelled instead. In a browser without the Navigation API, it leaves the screen.
const { navigation } = globalThis;

const handlers = [];

/** Only a step within the page can be cancelled, so the page's first entry is given a twin. */
let twinKey = null;

/** The last step through the history, until the next tap. The navigator may yet be undoing it. */
let step = null;

function keepBackInPage() {
  const previous = navigation.entries()[navigation.currentEntry.index - 1];
  if (handlers.length === 0 || step || previous?.sameDocument) return;
  history.pushState(history.state, "");
  twinKey = navigation.currentEntry.key;
}

function cancelStep(event) {
  const isByHand = event.navigationType === "traverse" && event.userInitiated && event.cancelable;
  if (!isByHand || handlers.length === 0 || navigation.currentEntry.key === twinKey) return;
  event.preventDefault();
  handlers.at(-1)();
}

/** The twin and the first entry are one place, so the step between them is kept from the navigator. */
function stepOffTwin(event) {
  if (step?.from.key !== twinKey || navigation.currentEntry.index > step.from.index) return;
  event.stopImmediatePropagation();
  history.replaceState(history.state, "", step.from.url);
  if (handlers.length > 0) handlers.at(-1)();
  else history.back();
}

function onTap() {
  step = null;
  keepBackInPage();
}

if (navigation) {
  navigation.addEventListener("navigate", cancelStep);
  navigation.addEventListener("currententrychange", (event) => {
    if (event.navigationType === "traverse") step = event;
  });
  // Added before the navigator's own listener, and so called first.
  addEventListener("popstate", stepOffTwin);
  ["click", "keydown"].forEach((type) => addEventListener(type, onTap, { capture: true }));
}

export function interceptBack(onBack) {
  handlers.push(onBack);
  if (navigation) keepBackInPage();
  return () => handlers.splice(handlers.indexOf(onBack), 1);
}
