import { StyleSheet, View } from "react-native";
import { useTheme } from "@/contexts/ThemeContext";
import { useVectors } from "@/hooks/useVectors";
import { toPaths } from "./charts";

/**
 * Draws `shapes`, each `{ tone, shape, box }`, as one path for each tone. It is decoration: the
 * words around it give the same figures.
 */
export function Drawing({ width, height, shapes }) {
  const { colors } = useTheme();
  const vectors = useVectors();

  return (
    <View aria-hidden style={[styles.drawing, { width, height }]}>
      {vectors && (
        <vectors.Svg width={width} height={height}>
          {Object.entries(toPaths(shapes)).map(([tone, path]) => (
            <vectors.Path key={tone} d={path} fill={colors[tone]} fillRule="evenodd" />
          ))}
        </vectors.Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: "none" } });
