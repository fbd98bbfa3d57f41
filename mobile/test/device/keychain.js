const items = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly",
};

export async function setGenericPassword(username, password, { service }) {
  if (!username || !password) throw new Error("You passed an empty or null username or password");
  items.set(service, { service, username, password });
  return { service };
}

export const getGenericPassword = async ({ service }) => items.get(service) ?? false;

export const resetGenericPassword = async ({ service }) => items.delete(service);
