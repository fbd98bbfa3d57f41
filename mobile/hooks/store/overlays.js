import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const UNDO_MS = 10_000;
const MESSAGE_MS = 6000;

/**
 * What floats above the screens: the toasts, the questions and at most one named sheet. `modals` has
 * the id of every sheet and dialog that shows, the topmost last. `cardsShown` has the id of each pet
 * whose card is on the screen.
 */
export const useOverlays = create(() => ({
  toasts: [],
  questions: [],
  sheet: null,
  modals: [],
  cardsShown: [],
  shieldKey: null,
}));

let lastKey = 0;

/** For a modal that has closed: a finger on its way there must not reach the "Fed" beneath it. */
export const shieldScreen = () => useOverlays.setState({ shieldKey: ++lastKey });

const changeList = (name, change) =>
  useOverlays.setState((overlays) => ({ [name]: change(overlays[name]) }));

export const closeToast = (key) =>
  changeList("toasts", (toasts) => toasts.filter((one) => one.key !== key));

export const closeToasts = () => changeList("toasts", () => []);

/**
 * `actions` are `{ label, onPress }`, and pressing one also closes the toast. A toast with actions
 * keeps its own time whatever comes next, while a plain message gives way to the next toast. With a
 * `petId`, it shows in that pet's card whenever the card is on the screen. Returns its key.
 */
export function showToast(message, actions = [], { petId, isWarning, shownForMs } = {}) {
  const toast = { key: ++lastKey, message, actions, petId, isWarning };
  changeList("toasts", (toasts) => [...toasts.filter((one) => one.actions.length > 0), toast]);
  setTimeout(closeToast, shownForMs ?? (actions.length > 0 ? UNDO_MS : MESSAGE_MS), toast.key);
  AccessibilityInfo.announceForAccessibility(message);
  return toast.key;
}

/** A card shows its own pet's toasts, unless a sheet or a dialog covers it. */
export const isOnCard = ({ petId }, { cardsShown, modals }) =>
  modals.length === 0 && cardsShown.includes(petId);

function addToList(name, id) {
  changeList(name, (ids) => [...ids, id]);
  return () => changeList(name, (ids) => ids.filter((_id, index) => index !== ids.indexOf(id)));
}

/** Says that a pet's card is on the screen, until the returned function is called. */
export const reportCardShown = (petId) => addToList("cardsShown", petId);

/** The same for a sheet or a dialog. */
export const reportModalShown = (id) => addToList("modals", id);

/**
 * Asks `{ title, message, details?, confirmLabel, cancelLabel?, icon?, tone?, petId?, medicationId? }`, and resolves
 * to whether the person confirmed. Every other way out of the dialog is a no, and so is the deletion
 * of that pet or medication. A question waits for those asked before it.
 */
export function ask(content) {
  const key = ++lastKey;
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      changeList("questions", (questions) => questions.filter((one) => one.key !== key));
      resolve(isConfirmed);
    }
    changeList("questions", (questions) => [...questions, { key, content, answer }]);
  });
}

/** Opens one of the sheets that `screens/sheets/SheetHost.jsx` lists. */
export function openSheet(name, props) {
  useOverlays.setState({ sheet: { key: ++lastKey, name, props } });
}

export const closeSheet = () => useOverlays.setState({ sheet: null });

/** For when the screen beneath them has gone. */
export function closeModals() {
  useOverlays.getState().questions.forEach(({ answer }) => answer(false));
  closeSheet();
}
