// Everything that needs react-native-svg. Load it with `useVectors`: on the web, a library that two
// lazy screens import directly is moved into the code that all of them wait for.
export { default as QRCode } from "react-native-qrcode-svg";
export { Path, Svg } from "react-native-svg";
