// expo-notifications, with the limits that the two systems put on it.
import { Platform } from "react-native";

const MOST_PENDING_ON_IOS = 64;

const pending = new Map();
const showing = new Map();
const channels = new Set();
const tapListeners = [];
let permission;
let lastResponse = null;

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id) => void channels.add(id);
export const addNotificationResponseReceivedListener = (listener) => tapListeners.push(listener);

export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export const getPermissionsAsync = async () => permission;
export const requestPermissionsAsync = jest.fn(async () => {
  if (permission.canAskAgain) notifications.answer(true);
  return permission;
});

function present(request) {
  if (!permission.granted) return;
  showing.set(request.identifier, request);
  if (request.content.sound) notifications.soundCount += 1;
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  const isIos = Platform.OS === "ios";
  if (!isIos && !channels.has(trigger.channelId)) throw new Error("No such channel");
  if (!trigger.type) {
    present(request);
  } else if (trigger.date <= Date.now()) {
    if (isIos) throw new Error("time interval must be greater than 0");
  } else if (!isIos || pending.has(identifier) || pending.size < MOST_PENDING_ON_IOS) {
    pending.set(identifier, request);
  }
  return identifier;
});

export const cancelScheduledNotificationAsync = async (id) => void pending.delete(id);
export const dismissNotificationAsync = async (id) => void showing.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...pending.values()];
export const getPresentedNotificationsAsync = async () =>
  [...showing.values()].map((request) => ({ request }));

/** The system's side, for tests. */
export const notifications = {
  reset() {
    [pending, showing].forEach((requests) => requests.clear());
    notifications.soundCount = 0;
    permission = { granted: false, canAskAgain: true };
    [requestPermissionsAsync, scheduleNotificationAsync].forEach((call) => call.mockClear());
  },

  answer(granted) {
    permission = { granted, canAskAgain: granted };
  },

  /** The instants of the pending ones, soonest first. */
  times: () => [...pending.values()].map(({ trigger }) => trigger.date).sort((a, b) => a - b),

  /** Shows those whose time has come, with none of the app's code running. Gives all that show. */
  deliver() {
    for (const [id, request] of pending) {
      if (request.trigger.date > Date.now()) continue;
      pending.delete(id);
      present(request);
    }
    return [...showing.values()].map(({ content: { title, body } }) => ({ title, body }));
  },

  /** Taps the newest one that shows. An app that is not yet listening can ask for the tap later. */
  tap() {
    const request = [...showing.values()].pop();
    const response = { notification: { request } };
    showing.delete(request.identifier);
    lastResponse = response;
    tapListeners.forEach((listener) => listener(response));
  },
};

notifications.reset();
