import { View } from "react-native";

// In a browser a downward swipe belongs to the page, so toasts and sheets close by other means.
export const SwipeAway = ({ grip, style, children }) => (
  <View style={style}>
    {grip}
    {children}
  </View>
);

export { View as GestureRoot };
