export default {
  name: "Pet Feeding Log",
  slug: "pet-feeding-log",
  version: "0.1.0",
  scheme: "petfeedinglog",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  web: { output: "single", favicon: "./assets/images/icon.png" },
  extra: { serverUrl: process.env.SERVER_URL ?? "" },
};
