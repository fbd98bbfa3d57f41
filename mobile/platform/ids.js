import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

// Browsers offer `randomUUID` only over HTTPS, and a home server may speak plain HTTP.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
