import { View } from "react-native";

// A browser scrolls to whatever has the focus by itself.

export { ScrollView as Scroller } from "react-native";

export const KeptInView = ({ isKept, ...props }) => <View {...props} />;
