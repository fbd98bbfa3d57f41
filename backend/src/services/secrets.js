import { hash, randomBytes, randomInt, randomUUID } from "node:crypto";
import { CODE_ALPHABET } from "@pet-feeding-log/rules/input/codes";

export const newToken = () => randomBytes(32).toString("base64url");

export const newCode = (length) =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");

/** 48 random bits: the last group of a UUID, which Node draws from a pool. */
export const newMark = () => randomUUID().slice(-12);

/** The secrets are random, not chosen by people, so a fast hash with no salt is enough. */
export const hashOf = (secret) => hash("sha256", secret, "base64url");
