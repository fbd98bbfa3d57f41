import { useRef, useState } from "react";
import { View } from "react-native";
import { TapShield } from "@/components/overlays/TapShield";

/**
 * Takes no tap for a moment after its height changes. Something in it has moved then, such as a
 * card that news from another phone pushed under a finger that was meant for its neighbour.
 */
export function Steady({ children, style }) {
  const height = useRef(0);
  const [moves, setMoves] = useState(0);

  function onLayout({ nativeEvent: { layout } }) {
    const hasMoved = height.current > 0 && Math.abs(layout.height - height.current) > 1;
    height.current = layout.height;
    if (hasMoved) setMoves((count) => count + 1);
  }

  return (
    <View style={style} onLayout={onLayout}>
      {children}
      {moves > 0 && <TapShield key={moves} />}
    </View>
  );
}
