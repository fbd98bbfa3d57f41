/** A browser's camera says that it is ready while a picture from it would still be black. */
export function afterFirstFrame(onFrame) {
  function check({ target }) {
    if (target.currentTime === 0) return;
    document.removeEventListener("timeupdate", check, { capture: true });
    onFrame();
  }
  document.addEventListener("timeupdate", check, { capture: true });
}
