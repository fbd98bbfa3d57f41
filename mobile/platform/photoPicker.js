import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

const PHOTO_WIDTH = 384;
const OPTIONS = { mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] };

export class CameraDeniedError extends Error {
  name = "CameraDeniedError";
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new CameraDeniedError();
  return ImagePicker.launchCameraAsync(OPTIONS);
}

/** A small, temporary copy of a photo from the "camera" or the "library". Null if cancelled. */
export async function pickPhoto(source) {
  const picking = source === "camera" ? takePhoto() : ImagePicker.launchImageLibraryAsync(OPTIONS);
  const { canceled, assets } = await picking;
  if (canceled) return null;
  const context = ImageManipulator.manipulate(assets[0].uri).resize({ width: PHOTO_WIDTH });
  const image = await context.renderAsync();
  // JPEG would turn the transparent parts of a picture black.
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}
