import TextRecognition from "@react-native-ml-kit/text-recognition";
import { NativeModules } from "react-native";

/** False in a build that leaves ML Kit out. The import is safe there, and only a call throws. */
export const canReadText = () => Boolean(NativeModules.TextRecognition);

/** The picture's `{ text, height }` lines, recognised on this device. */
export async function readText(uri) {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks
    .flatMap((block) => block.lines)
    .map(({ text, frame }) => ({
      text,
      // Frames follow the sensor, which may lie on its side. A line's height is its short edge.
      height: frame && Math.min(frame.width, frame.height),
    }));
}
