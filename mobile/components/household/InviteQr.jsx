import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS, SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";

const SIZE = 184;

/** Black on white with a clear margin in either theme, since scanners need both. */
export const InviteQr = ({ link }) => (
  <View accessible role="img" aria-label={t("household.invite.qrLabel")} style={styles.margin}>
    <QRCode value={link} size={SIZE} />
  </View>
);

const styles = StyleSheet.create({
  margin: {
    alignSelf: "center",
    padding: SPACE.xl,
    borderRadius: RADIUS.dialog,
    backgroundColor: "white",
  },
});
