import createIconSet from "@expo/vector-icons/createIconSet";
import glyphs from "./glyphs.json";
import font from "./icons.ttf";

export default createIconSet(glyphs, "icons", font);
