import configPlugins from "expo/config-plugins.js";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

const { AndroidConfig, withAndroidManifest, withDangerousMod, withGradleProperties } =
  configPlugins;

/** Android's AsyncStorage stops at 6 MB by default, and the phone holds the whole history. */
export const withRoomForHistory = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "256" }] };
  });

const EXCLUDE_EVERYTHING = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Since Android 12, `allowBackup: false` does not stop a phone-to-phone transfer, which would move
 * the encrypted sign-in without its key.
 */
export function withoutDeviceTransfer(config) {
  const writeRules = async (android) => {
    const folder = path.join(android.modRequest.platformProjectRoot, "app/src/main/res/xml");
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, "data_extraction_rules.xml"), EXTRACTION_RULES);
    return android;
  };
  return withAndroidManifest(withDangerousMod(config, ["android", writeRules]), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return manifest;
  });
}
