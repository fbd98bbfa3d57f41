/** A phone app is never reloaded or closed from inside, so there is nothing to warn of. */
export const warnBeforeUnload = () => () => {};
