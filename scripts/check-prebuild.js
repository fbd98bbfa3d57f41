// Generates the Android and iOS projects in a scratch copy, and checks what they ask of a phone.
import plist from "@expo/plist";
import assert from "node:assert/strict";
import { execFileSync, execSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import configPlugins from "expo/config-plugins.js";
import { ROOT } from "./lib/project.js";

const require = createRequire(import.meta.url);
const { Manifest } = configPlugins.AndroidConfig;

const APP_ID = "org.example.pets";
const APP_GROUPS = "com.apple.security.application-groups";
const ML_KIT = "@react-native-ml-kit/text-recognition";
const LEFT_OUT = new Set(["android", "ios", "dist", ".expo", "test"]);
const UNSET = {
  APP_ID: undefined,
  SERVER_URL: undefined,
  ALLOW_HTTP: undefined,
  ML_KIT: undefined,
};

const makeScratch = () => mkdtempSync(path.join(tmpdir(), "pet-feeding-log-"));

/** Gives a suite a scratch copy of the app, with projects generated from these `.env` settings. */
function setUpProjects(settings) {
  const scratch = makeScratch();
  const app = path.join(scratch, "mobile");
  const quiet = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const env = { ...process.env, ...quiet, ...UNSET };
  const dotEnv = Object.entries({ APP_ID, APPLE_TEAM_ID: "TEAM", ...settings })
    .map((setting) => setting.join("="))
    .join("\n");
  const runIn = (folder, program, ...args) =>
    execFileSync(process.execPath, [require.resolve(program), ...args], {
      cwd: path.join(app, folder),
      env,
    });
  const run = (...command) => runIn(".", ...command);
  // Gradle and CocoaPods run it from the generated project's folder.
  const autolink = (command, platform) =>
    JSON.parse(runIn(platform, "expo/bin/autolinking", command, "--json", "--platform", platform));
  const read = (file) => readFileSync(path.join(app, file), "utf8");

  before(() => {
    const filter = (file) => !LEFT_OUT.has(path.relative(path.join(ROOT, "mobile"), file));
    cpSync(path.join(ROOT, "mobile"), app, { recursive: true, filter });
    symlinkSync(path.join(ROOT, "node_modules"), path.join(scratch, "node_modules"));
    writeFileSync(path.join(app, ".env"), dotEnv);
    const template = require.resolve("expo/template.tgz");
    run("expo/bin/cli", "prebuild", "--no-install", "--template", template);
  });
  after(() => rmSync(scratch, { recursive: true }));

  return {
    read,
    readPlist: (file) => ({ ...plist.default.parse(read(`ios/${file}`)) }),
    readConfig: () => JSON.parse(run("expo/bin/cli", "config", "--type", "public", "--json")),
    async readManifest() {
      const file = path.join(app, "android/app/src/main/AndroidManifest.xml");
      const { manifest } = await Manifest.readAndroidManifestAsync(file);
      return { permissions: manifest["uses-permission"], application: manifest.application[0] };
    },
    autolink,
    linksMlKit: () =>
      ["android", "ios"].map(
        (platform) => ML_KIT in autolink("react-native-config", platform).dependencies,
      ),
  };
}

describe("a release build", () => {
  const project = setUpProjects({ SERVER_URL: "https://pets.example.org/" });

  test("Android asks for exact alarms and the camera, and never the microphone", async () => {
    const { permissions } = await project.readManifest();
    const find = (name) => permissions.find(({ $ }) => $["android:name"].endsWith(`.${name}`)).$;
    assert.equal(find("SCHEDULE_EXACT_ALARM")["tools:node"], undefined);
    assert.equal(find("CAMERA")["tools:node"], undefined);
    assert.equal(find("RECORD_AUDIO")["tools:node"], "remove");
  });

  test("Android allows no backup and no plain HTTP, and has room for the history", async () => {
    const { application } = await project.readManifest();
    assert.equal(application.$["android:allowBackup"], "false");
    assert.equal(application.$["android:usesCleartextTraffic"], "false");
    assert.match(project.read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  test("Android moves none of the app's data to a new phone", async () => {
    const { application } = await project.readManifest();
    const resource = application.$["android:dataExtractionRules"].replace("@", "");
    const rules = project.read(`android/app/src/main/res/${resource}.xml`);
    const [transfer] = /<device-transfer>.*<\/device-transfer>/s.exec(rules);
    for (const domain of ["root", "file", "database", "sharedpref"]) {
      assert.ok(transfer.includes(`<exclude domain="${domain}" path="." />`), domain);
    }
  });

  test("both systems link the app's own background module", () => {
    for (const platform of ["android", "ios"]) {
      const { modules } = project.autolink("resolve", platform);
      const own = modules.find(({ packageName }) => packageName === "background-sync");
      assert.match(JSON.stringify(own), /BackgroundSyncModule/);
    }
  });

  test("Android has the widget that the app draws, updated every half hour", async () => {
    const [, name] = /widgetName = "(\w+)"/.exec(project.read("widgets/index.android.js"));
    const { application } = await project.readManifest();
    assert.ok(application.receiver.some(({ $ }) => $["android:name"].endsWith(`.widget.${name}`)));
    const provider = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    assert.match(project.read(provider), /updatePeriodMillis="1800000"/);
  });

  test("iOS asks for the camera and background time, and not the microphone or remote HTTP", () => {
    const info = project.readPlist("PetFeedingLog/Info.plist");
    assert.match(info.NSCameraUsageDescription, /scans invites/);
    assert.equal(info.NSMicrophoneUsageDescription, undefined);
    assert.deepEqual(info.UIBackgroundModes, ["processing"]);
    assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsLocalNetworking: true });
  });

  test("iOS needs no push entitlement, and its widget no newer system than the app", () => {
    const entitlements = project.readPlist("PetFeedingLog/PetFeedingLog.entitlements");
    assert.deepEqual(Object.keys(entitlements), [APP_GROUPS]);
    const xcode = project.read("ios/PetFeedingLog.xcodeproj/project.pbxproj");
    const versions = xcode.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = "?)[\d.]+/g);
    assert.deepEqual([...new Set(versions)], ["16.4"]);
  });

  test("the iOS app, its code and its widget name one app group", () => {
    const group = `group.${APP_ID}`;
    const entitlements = [
      "PetFeedingLog/PetFeedingLog.entitlements",
      ".targets/FeedingWidget/generated.entitlements",
    ];
    entitlements.forEach((file) => assert.deepEqual(project.readPlist(file)[APP_GROUPS], [group]));
    assert.equal(project.readConfig().extra.appGroup, group);
    // The Swift finds the group from this identifier.
    assert.match(
      project.read("ios/PetFeedingLog.xcodeproj/project.pbxproj"),
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APP_ID}.widget"?;`),
    );
  });

  test("the iOS app and its widget each declare their use of the app group's UserDefaults", () => {
    for (const folder of ["PetFeedingLog", "../targets/widget"]) {
      const [use] = project.readPlist(`${folder}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes;
      assert.equal(use.NSPrivacyAccessedAPIType, "NSPrivacyAccessedAPICategoryUserDefaults");
      assert.ok(use.NSPrivacyAccessedAPITypeReasons.includes("1C8F.1"));
    }
    // Xcode bundles every file in the widget's folder, except these.
    const xcode = project.read("ios/PetFeedingLog.xcodeproj/project.pbxproj");
    const [, exceptions] = /membershipExceptions = \((.*?)\)/s.exec(xcode);
    assert.deepEqual(exceptions.match(/[\w.-]+/g), ["Info.plist", "expo-target.config.json"]);
  });

  test("it points at its server, and links ML Kit", () => {
    const { serverUrl, allowsHttp } = project.readConfig().extra;
    assert.deepEqual([serverUrl, allowsHttp], ["https://pets.example.org", false]);
    assert.deepEqual(project.linksMlKit(), [true, true]);
  });
});

describe("a build with ALLOW_HTTP=1 and ML_KIT=0", () => {
  const project = setUpProjects({ ALLOW_HTTP: "1", ML_KIT: "0" });

  test("both systems allow plain HTTP", async () => {
    const { application } = await project.readManifest();
    assert.equal(application.$["android:usesCleartextTraffic"], "true");
    const { NSAppTransportSecurity } = project.readPlist("PetFeedingLog/Info.plist");
    assert.deepEqual({ ...NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
    assert.equal(project.readConfig().extra.allowsHttp, true);
  });

  test("neither links ML Kit", () => assert.deepEqual(project.linksMlKit(), [false, false]));
});

describe("installing patches the native libraries", () => {
  const scratch = makeScratch();
  const SOURCES = {
    [ML_KIT]: "RNMLKitTextRecognition.podspec",
    "@react-native-async-storage/async-storage":
      "android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java",
    "react-native-android-widget":
      "android/src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java",
    "react-native-keychain": "android/src/main/java/com/oblador/keychain/DataStorePrefsStorage.kt",
  };
  const sourceOf = (name) =>
    readFileSync(path.join(scratch, "node_modules", name, SOURCES[name]), "utf8");

  // On a copy, so that the result is the same after `npm ci --ignore-scripts`.
  before(() => {
    const libraryFiles = Object.entries(SOURCES).flatMap(([name, source]) =>
      ["package.json", source].map((file) => path.join("node_modules", name, file)),
    );
    for (const file of ["package.json", "mobile/patches", ...libraryFiles]) {
      cpSync(path.join(ROOT, file), path.join(scratch, file), { recursive: true });
    }
    const PATH = [path.join(ROOT, "node_modules/.bin"), process.env.PATH].join(path.delimiter);
    const { postinstall } = require("../mobile/package.json").scripts;
    execSync(postinstall, { cwd: path.join(scratch, "mobile"), env: { ...process.env, PATH } });
  });
  after(() => rmSync(scratch, { recursive: true }));

  test("iOS takes ML Kit 9", () => {
    const versions = sourceOf(ML_KIT).match(/(?<=GoogleMLKit\/\w+', ')[\d.]+/g);
    assert.deepEqual([...new Set(versions)], ["9.0.0"]);
  });

  test("AsyncStorage does not delete a database that fails to open", () => {
    const source = sourceOf("@react-native-async-storage/async-storage");
    const [opening] = /boolean ensureDatabase\(\).*?\n {2}\}/s.exec(source);
    assert.match(opening, /getWritableDatabase/);
    assert.doesNotMatch(opening, /deleteDatabase/);
  });

  test("the keychain has one DataStore for the process, declared outside its class", () => {
    const declarations = sourceOf("react-native-keychain").match(/^.* by preferencesDataStore/gm);
    assert.deepEqual(
      declarations.map((line) => line.startsWith("private val")),
      [true],
    );
  });

  test("a widget's picture opens only with the secret that the launcher is given", () => {
    const source = sourceOf("react-native-android-widget");
    assert.match(source, /if \(!getSecret\(.*getQueryParameter\("secret"\)\)\) \{\s+throw/);
    assert.match(source, /appendQueryParameter\("secret", getSecret\(context\)\)/);
  });
});
