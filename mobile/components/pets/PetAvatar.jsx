import { StyleSheet, View } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { Photo } from "./Photo";

export const SPECIES_ICONS = { dog: "dog", cat: "cat", other: "paw" };

/** The pet's photo, or a picture of its species. */
export function PetAvatar({ species, photo, size = 52 }) {
  const { colors } = useTheme();
  const frame = [styles.frame, { width: size, height: size, backgroundColor: colors.primaryTint }];
  return (
    <View aria-hidden style={frame}>
      {photo ? (
        <Photo uri={photo} style={styles.photo} />
      ) : (
        <Glyph name={SPECIES_ICONS[species]} size={Math.round(size * 0.6)} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.photo,
  },
  // White shows through a transparent picture, which in the dark theme could be hard to make out.
  photo: { width: "100%", height: "100%", backgroundColor: "white" },
});
