import { Image } from "expo-image";

export const Photo = ({ uri, style }) => <Image source={uri} accessibilityLabel="" style={style} />;
