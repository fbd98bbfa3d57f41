// In a browser a downward swipe belongs to the page, so toasts and sheets close by other means.
export const SwipeAway = ({ children }) => children;

export { View as GestureRoot } from "react-native";
