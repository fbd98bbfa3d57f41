import { create } from "zustand";

const NOTHING_OPEN = { toast: null, question: null, sheet: null };

/**
 * What floats above the screens: at most one toast, one question and one named sheet. `modals` has
 * the id of every sheet and dialog that shows, the topmost last.
 */
export const useOverlays = create(() => ({ ...NOTHING_OPEN, modals: [], shieldKey: null }));

let lastKey = 0;

/** For an overlay that a tap may have closed: a second tap must not reach the "Fed" beneath it. */
export const shieldScreen = () => useOverlays.setState({ shieldKey: ++lastKey });

/** `actions` are `{ label, onPress }`. Pressing one also closes the toast. */
export function showToast(message, actions = []) {
  useOverlays.setState({ toast: { key: ++lastKey, message, actions } });
}

export const hideToast = () => useOverlays.setState({ toast: null });

/**
 * Asks `{ title, message, confirmLabel, cancelLabel?, icon?, tone? }`, and resolves to whether the
 * person confirmed. Every other way out of the dialog is a no.
 */
export function ask(content) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed) => {
      useOverlays.setState({ question: null });
      resolve(isConfirmed);
    };
    useOverlays.setState({ question: { key: ++lastKey, content, answer } });
  });
}

/** Opens one of the sheets that `screens/sheets/SheetHost.jsx` lists. */
export function openSheet(name, props) {
  useOverlays.setState({ sheet: { key: ++lastKey, name, props } });
}

export const closeSheet = () => useOverlays.setState({ sheet: null });

/** For when the screen beneath them has gone. */
export function closeModals() {
  useOverlays.getState().question?.answer(false);
  closeSheet();
}
