import configPlugins from "expo/config-plugins.js";

const { withEntitlementsPlist, withInfoPlist } = configPlugins;

/** expo-notifications asks for push, which is unused and which a free Apple account cannot sign. */
export const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

/** expo-task-manager declares the "fetch" mode. It is unused, which App Review can reject. */
export const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (info) => {
    const modes = info.modResults.UIBackgroundModes;
    info.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return info;
  });
