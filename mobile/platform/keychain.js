import * as Keychain from "react-native-keychain";

// Readable by background sync while the phone is locked, and never copied to another phone.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

/** The item that holds the sign-in of one place (see `sync/households.js`). */
export function openKeychain(place) {
  const service = place === 0 ? "pet-feeding-log" : `pet-feeding-log.${place}`;

  return {
    async read() {
      const item = await Keychain.getGenericPassword({ service });
      return item ? JSON.parse(item.password) : null;
    },

    async write(credentials) {
      const secret = JSON.stringify(credentials);
      const saved = await Keychain.setGenericPassword("member", secret, { service, accessible });
      if (!saved) throw new Error("The keychain refused the sign-in.");
    },

    clear: () => Keychain.resetGenericPassword({ service }),
  };
}
