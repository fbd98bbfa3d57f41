/** Where a browser has no scanner, expo-camera uses this one, whose WASM would come from a CDN. */
export async function prepareQrReader() {
  if ("BarcodeDetector" in globalThis) return;
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: (name) => `/readers/${name}` } });
}
