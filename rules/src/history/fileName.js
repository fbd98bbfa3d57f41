/** At four bytes each, the whole name stays under the 255 bytes that file systems allow. */
const LONGEST_NAME = 40;

/** "Milo-feedings-2027-03-01-to-2027-03-14". Of a pet's name, only letters and digits are kept. */
export function exportName({ petName = "", subject, from, to }) {
  const name = [...petName].slice(0, LONGEST_NAME).join("");
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words, subject, from, "to", to].join("-");
}
