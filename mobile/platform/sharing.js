import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Opens the share sheet on a file that stays until the next export: an app may read it late. */
export async function shareCsv(name, text) {
  const folder = new Directory(Paths.cache, "export");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  // As bytes, so that no native string conversion can drop the byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
