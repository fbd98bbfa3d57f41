import { useEffect } from "react";
import { DOUBLE_TAP } from "@/constants/doubleTap";

/** A double click in these selects a word. */
const TEXT_FIELDS = "textarea, input:not([type=checkbox])";

/** Above react-native-web's Modal, which is at 9999. */
const TOPMOST = 10_000;

const covers = new WeakSet();

function coverSpot({ detail: clickCount, target, clientX, clientY }) {
  const isByKeyboard = clickCount === 0;
  if (isByKeyboard || covers.has(target) || target.closest(TEXT_FIELDS)) return;
  const { reach, withinMs } = DOUBLE_TAP;
  const cover = document.createElement("div");
  Object.assign(cover.style, {
    position: "fixed",
    left: `${clientX - reach}px`,
    top: `${clientY - reach}px`,
    padding: `${reach}px`,
    zIndex: TOPMOST,
  });
  // The second tap must not take the focus from a dialog that the first one opened.
  cover.onmousedown = (event) => event.preventDefault();
  covers.add(cover);
  document.body.append(cover);
  setTimeout(() => cover.remove(), withinMs);
}

/**
 * Covers the spot of every tap for a moment, so that the second half of a double tap reaches
 * neither the same control nor whatever the first tap brought there.
 */
export function DoubleTapGuard({ children }) {
  useEffect(() => {
    addEventListener("click", coverSpot, { capture: true });
    return () => removeEventListener("click", coverSpot, { capture: true });
  }, []);
  return children;
}
