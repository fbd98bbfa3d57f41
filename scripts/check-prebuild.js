// Generates the Android and iOS projects in a scratch copy, and checks what they ask of a phone.
import plist from "@expo/plist";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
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
const UNSET = { SERVER_URL: "", ALLOW_HTTP: "", ML_KIT: "" };

/** Gives a suite a scratch copy of the app, with projects generated under these `settings`. */
function setUpProjects(settings) {
  const scratch = mkdtempSync(path.join(tmpdir(), "pet-feeding-log-"));
  const app = path.join(scratch, "mobile");
  const quiet = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const env = { ...process.env, ...quiet, ...UNSET, APP_ID, APPLE_TEAM_ID: "TEAM", ...settings };
  const run = (program, ...args) =>
    execFileSync(process.execPath, [require.resolve(program), ...args], { cwd: app, env });
  const read = (file) => readFileSync(path.join(app, file), "utf8");

  before(() => {
    const filter = (file) => !LEFT_OUT.has(path.relative(path.join(ROOT, "mobile"), file));
    cpSync(path.join(ROOT, "mobile"), app, { recursive: true, filter });
    symlinkSync(path.join(ROOT, "node_modules"), path.join(scratch, "node_modules"));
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
    linksMlKit: () =>
      ["android", "ios"].map((platform) => {
        const args = ["react-native-config", "--json", "--platform", platform];
        return ML_KIT in JSON.parse(run("expo/bin/autolinking", ...args)).dependencies;
      }),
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

  test("Android has the widget that the app draws, updated every half hour", async () => {
    const [, name] = /widgetName = "(\w+)"/.exec(project.read("widgets/index.android.js"));
    const { application } = await project.readManifest();
    assert.ok(application.receiver.some(({ $ }) => $["android:name"].endsWith(`.widget.${name}`)));
    const provider = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    assert.match(project.read(provider), /updatePeriodMillis="1800000"/);
  });

  test("iOS asks for the camera and background time, and not the microphone or HTTP", () => {
    const info = project.readPlist("PetFeedingLog/Info.plist");
    assert.match(info.NSCameraUsageDescription, /scans invites/);
    assert.equal(info.NSMicrophoneUsageDescription, undefined);
    assert.ok(info.UIBackgroundModes.includes("processing"));
    assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false });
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

  test("it points at its server, and links ML Kit", () => {
    assert.equal(project.readConfig().extra.serverUrl, "https://pets.example.org");
    assert.deepEqual(project.linksMlKit(), [true, true]);
  });
});

describe("a build with ALLOW_HTTP=1 and ML_KIT=0", () => {
  const project = setUpProjects({ ALLOW_HTTP: "1", ML_KIT: "0" });

  test("both systems allow plain HTTP", async () => {
    const { application } = await project.readManifest();
    assert.equal(application.$["android:usesCleartextTraffic"], "true");
    const { NSAppTransportSecurity } = project.readPlist("PetFeedingLog/Info.plist");
    assert.equal(NSAppTransportSecurity.NSAllowsArbitraryLoads, true);
  });

  test("neither links ML Kit", () => assert.deepEqual(project.linksMlKit(), [false, false]));
});
