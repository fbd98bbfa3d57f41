/** Phones read QR codes with the system's own scanner, which needs nothing loaded. */
export const prepareQrReader = async () => {};
