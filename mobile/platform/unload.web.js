/** Has the browser ask before the page is reloaded or left, until the returned function is called. */
export function warnBeforeUnload() {
  const warn = (event) => event.preventDefault();
  addEventListener("beforeunload", warn);
  return () => removeEventListener("beforeunload", warn);
}
