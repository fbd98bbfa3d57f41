import { AppState, Platform } from "react-native";

/** How long after a refused request iOS may take to show its question. */
const QUESTION_DELAY_MS = 1000;

/** Resolves to whether the app reaches `state`, waiting at most `limitMs` if that is given. */
function waitForAppState(state, limitMs) {
  if (AppState.currentState === state) return Promise.resolve(true);
  return new Promise((resolve) => {
    const finish = (isReached) => {
      clearTimeout(timer);
      subscription.remove();
      resolve(isReached);
    };
    const timer = limitMs && setTimeout(finish, limitMs, false);
    const subscription = AppState.addEventListener(
      "change",
      (now) => now === state && finish(true),
    );
  });
}

/**
 * Runs `request`, which may be the app's first. iOS refuses a request to the local network while it
 * asks for that permission, and the app is "inactive" behind the question. So a request that fails
 * in that way is sent again once the question is answered.
 */
export async function retryAfterLocalNetworkQuestion(request) {
  try {
    return await request();
  } catch (error) {
    const mayBeBlocked =
      Platform.OS === "ios" && error.name === "UnreachableError" && !error.status;
    if (!mayBeBlocked || !(await waitForAppState("inactive", QUESTION_DELAY_MS))) throw error;
    await waitForAppState("active");
    return request();
  }
}
