import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "@/constants/theme";
import { useVectors } from "@/hooks/useVectors";

const SIZE = 184;

/** Black on white with a clear margin in either theme, since scanners need both. */
export function InviteQr({ link, label }) {
  const vectors = useVectors();
  return (
    <View accessible role="img" aria-label={label} style={styles.margin}>
      <View style={styles.code}>{vectors && <vectors.QRCode value={link} size={SIZE} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { width: SIZE, height: SIZE },
  margin: {
    alignSelf: "center",
    padding: SPACE.xl,
    borderRadius: RADIUS.dialog,
    backgroundColor: "white",
  },
});
