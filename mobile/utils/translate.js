import { I18n } from "i18n-js";
import en from "@/constants/locales/en";
import { deviceLocale } from "@/platform/locale";

const i18n = new I18n({ en }, { locale: deviceLocale(), enableFallback: true });

// In one pass, so that a pet named "%{time}" stays a name.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, key) => values[key]);

export const t = (key, values) => i18n.t(key, values);
