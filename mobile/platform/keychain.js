import * as Keychain from "react-native-keychain";

const service = "pet-feeding-log";
// Readable by background sync while the phone is locked, and never copied to another phone.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

export const keychain = {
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
