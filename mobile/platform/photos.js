import { Directory, File, Paths } from "expo-file-system";

// Photos are found by file name, never by a stored path: iOS moves the app's folder on updates.
// The time in the name keeps an image cache from showing the photo that was replaced.

function folder() {
  const directory = new Directory(Paths.document, "photos");
  directory.create({ idempotent: true });
  return directory;
}

const petIdOf = (file) => file.name.split(".")[0];

const filesOf = (petId) =>
  folder()
    .list()
    .filter((file) => petIdOf(file) === petId);

export const readPhoto = async (petId) => filesOf(petId)[0]?.uri ?? null;

/** Keeps a copy of the picture at `uri`, or with null removes the pet's photo. */
export async function writePhoto(petId, uri) {
  const replaced = filesOf(petId);
  if (uri) await new File(uri).copy(new File(folder(), `${petId}.${Date.now()}.png`));
  replaced.forEach((file) => file.delete());
}

export async function keepOnlyPhotosOf(petIds) {
  folder()
    .list()
    .filter((file) => !petIds.includes(petIdOf(file)))
    .forEach((file) => file.delete());
}
