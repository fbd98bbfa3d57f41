import { deviceLocale } from "./locale";

const locale = new Intl.Locale(deviceLocale());

/** The day on which weeks start here, Monday being 1. Firefox does not say, and gets Monday. */
export const firstWeekday = () => (locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1;

/** The country that the browser is set to, such as "GB", if it is set to one. */
export const regionCode = () => locale.region;
