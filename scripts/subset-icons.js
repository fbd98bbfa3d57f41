// Cuts the icon font down to the glyphs that the app uses: the whole font is 1.3 MB.
// To add icons: node scripts/subset-icons.js NAME... (names are Material Design Icons').
// To drop one, delete its line from glyphs.json and run this with no names.
import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const vendor = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const everyGlyph = require(`${vendor}/glyphmaps/MaterialCommunityIcons.json`);
const wholeFont = await readFile(require.resolve(`${vendor}/Fonts/MaterialCommunityIcons.ttf`));
const asset = (name) => new URL(`../mobile/assets/icons/${name}`, import.meta.url);

const kept = Object.keys(JSON.parse(await readFile(asset("glyphs.json"), "utf8")));
const names = [...new Set([...kept, ...process.argv.slice(2)])].sort();
const unknown = names.filter((name) => !everyGlyph[name]);
if (unknown.length > 0) throw new Error(`No such icon: ${unknown.join(", ")}`);

const glyphs = Object.fromEntries(names.map((name) => [name, everyGlyph[name]]));
const characters = String.fromCodePoint(...Object.values(glyphs));
await writeFile(asset("glyphs.json"), `${JSON.stringify(glyphs, null, 2)}\n`);
await writeFile(asset("icons.ttf"), await subsetFont(wholeFont, characters));
