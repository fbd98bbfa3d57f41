// expo-image-picker and expo-image-manipulator. A picture is a text file that describes itself.
import { File, Paths } from "expo-file-system";

let pictureCount = 0;

/** Both libraries hand out files in the cache, which the system may empty at any time. */
function cachePicture(description) {
  const file = new File(Paths.cache, `picture-${++pictureCount}.jpg`);
  file.write(description);
  return { uri: file.uri };
}

const picking = (source) =>
  jest.fn(async () => ({ canceled: false, assets: [cachePicture(`${source} picture`)] }));

export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = picking("camera");
export const launchImageLibraryAsync = picking("library");

export const SaveFormat = { PNG: "png" };

const contextOf = (description) => ({
  resize: ({ width }) => contextOf(`${description}, ${width} wide`),
  renderAsync: async () => ({ saveAsync: async () => cachePicture(description) }),
});

export const ImageManipulator = { manipulate: (uri) => contextOf(new File(uri).textSync()) };
