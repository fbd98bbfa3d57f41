import { lazy, useDeferredValue } from "react";

/**
 * Like `lazy`, but shown as soon as it has loaded. React keeps a fallback up for 300 ms once it
 * shows, and a deferred render waits without showing one.
 */
export function promptLazy(load) {
  const Screen = lazy(load);
  return function PromptScreen(props) {
    return useDeferredValue(true, false) ? <Screen {...props} /> : null;
  };
}
