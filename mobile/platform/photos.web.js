import { createStore, del, delMany, get, keys, set } from "idb-keyval";

const database = createStore("pet-feeding-log-photos", "photos");

export async function readPhoto(petId) {
  const photo = await get(petId, database);
  return photo ? URL.createObjectURL(photo) : null;
}

/** Keeps a copy of the picture at `uri`, or with null removes the pet's photo. */
export async function writePhoto(petId, uri) {
  if (!uri) return del(petId, database);
  return set(petId, await (await fetch(uri)).blob(), database);
}

export async function keepOnlyPhotosOf(petIds) {
  const gone = (await keys(database)).filter((petId) => !petIds.includes(petId));
  await delMany(gone, database);
}
