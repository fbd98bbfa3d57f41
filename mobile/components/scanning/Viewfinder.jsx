import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { loadedLater } from "@/components/common/loadedLater";
import { Notice } from "@/components/common/Notice";
import { RADIUS } from "@/constants/theme";
import { t } from "@/utils/translate";

const CameraFeed = loadedLater(() => import("./CameraFeed"));

const WINDOW_RADIUS = 24;
const BRACKET_WIDTH = 4;

const CORNERS = ["Top", "Bottom"].flatMap((end) =>
  ["Left", "Right"].map((side) => ({
    [end.toLowerCase()]: -BRACKET_WIDTH,
    [side.toLowerCase()]: -BRACKET_WIDTH,
    [`border${end}Width`]: BRACKET_WIDTH,
    [`border${side}Width`]: BRACKET_WIDTH,
    [`border${end}${side}Radius`]: WINDOW_RADIUS + BRACKET_WIDTH,
  })),
);

/** The camera behind a dark mask with a window. With `onQrCode` it scans, in a square window. */
export function Viewfinder({ label, ...feed }) {
  const [hasFailed, setHasFailed] = useState(false);
  const onFailure = useCallback(() => setHasFailed(true), []);
  if (hasFailed) return <Notice icon="camera-off" message={t("scanning.camera.failed")} />;

  const shape = feed.onQrCode ? QR_SHAPE : LABEL_SHAPE;
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, shape.frame]}>
      <CameraFeed {...feed} onFailure={onFailure} />
      <View style={[styles.window, shape.window]}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.bracket, corner]} />
        ))}
      </View>
    </View>
  );
}

const QR_SHAPE = { frame: { height: 240 }, window: { width: 188, height: 188 } };
const LABEL_SHAPE = {
  frame: { flexGrow: 1, minHeight: 240, maxHeight: 560 },
  window: { position: "absolute", top: "6%", right: "6%", bottom: "6%", left: "6%" },
};

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.dialog,
    backgroundColor: "black",
  },
  // The mask is the window's own shadow, spread to the frame's edges.
  window: { borderRadius: WINDOW_RADIUS, boxShadow: "0 0 0 400px rgba(0, 0, 0, 0.55)" },
  bracket: { position: "absolute", width: 48, height: 48, borderColor: "white" },
});
