/** Leaves out 0, O, 1, I and L, which people mistake for each other. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const INVITE_CODE_LENGTH = 8;
export const DEVICE_CODE_LENGTH = 12;
export const RECOVERY_KEY_LENGTH = 28;

const INVITE_LINK = /(?:(https?:\/\/[^\s/]+))?\/join\/([a-z\d-]+)/i;
const APP_LINK_SERVER = /\/join\/[a-z\d-]+\?server=(https?:\/\/[^\s/&]+)/i;
/** Also the quotes and emphasis that come along with a code copied from a chat. */
const SEPARATORS = /[\s\p{Pd}\p{Cf}\p{Quotation_Mark}.,*_`]/gu;

/** An invite code, device code or recovery key as typed or pasted, link and all, in its stored form. */
export function normalizeCode(typed) {
  const code = INVITE_LINK.exec(typed)?.[2] ?? typed;
  return code.normalize("NFKC").replace(SEPARATORS, "").toUpperCase();
}

/** The server that a pasted or scanned invite link points at, or null for a bare code. */
export const serverOfInviteLink = (typed) =>
  INVITE_LINK.exec(typed)?.[1] ?? APP_LINK_SERVER.exec(typed)?.[1] ?? null;

export const inviteLink = (serverUrl, code) => `${serverUrl}/join/${code}`;

/** Opens the installed app, which unlike the web app must be told the server. */
export const appInviteLink = (serverUrl, code) =>
  `petfeedinglog://join/${code}?server=${serverUrl}`;

/** In groups of four, to read aloud. */
export const formatCode = (code) => code.match(/.{1,4}/g).join("-");
