import { newId } from "@/platform/ids";
import { keychain } from "@/platform/keychain";
import { storage } from "@/platform/storage";
import { createClient } from "@/sync/client";

/** This phone's one client, shared by the screens, the widgets and background work. */
export const client = createClient({ storage, keychain, newId, now: () => Date.now() });

let opening = null;

/** Opens the stored data once, whoever asks first. After a failure, the next call tries again. */
export function openClient() {
  opening ??= client.session.open().catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}
