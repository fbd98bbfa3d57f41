import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { useTheme } from "@/contexts/ThemeContext";
import { uses24HourClock } from "@/platform/clock";
import { formatDate, formatTime, fromLocalDate, toLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { errorOf, FieldFrame, useFocusOnError, useOutline } from "./FieldFrame";

/** No zone changes its clocks on this day, so every time of day exists on it. */
const PLAIN_DAY = "2027-01-15";

const MODES = {
  time: {
    toPicker: (time) => toLocalDate(PLAIN_DAY, time || "12:00"),
    fromPicker: (local) => format(local, "HH:mm"),
    show: formatTime,
  },
  date: {
    toPicker: (date) => (date ? toLocalDate(date) : new Date()),
    fromPicker: fromLocalDate,
    show: (date) => formatDate(date),
  },
};

function WheelSheet({ title, mode, value, onPick, onClose }) {
  const { isDark } = useTheme();
  const [shown, setShown] = useState(value);
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant={isDark ? "dark" : "light"}
        value={shown}
        onValueChange={(_event, local) => setShown(local)}
        style={styles.wheel}
      />
      <Button label={t("common.done")} onPress={() => onPick(shown)} />
    </Sheet>
  );
}

/** The phone's own picker for a `field`. `mode` is "time" (`HH:mm`) or "date" (`YYYY-MM-DD`). */
export function PickerField({ field, mode, label, hint, style, "aria-label": name = label }) {
  const [isOpen, setIsOpen] = useState(false);
  const { toPicker, fromPicker, show } = MODES[mode];
  const { value } = field.state;
  const error = errorOf(field);
  const { color, fontSize, ...outline } = useOutline({ error, isFocused: isOpen });
  const shown = value ? show(value) : t("common.fields.notSet");

  const pick = (local) => {
    setIsOpen(false);
    field.handleChange(fromPicker(local));
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setIsOpen(true);
    const onValueChange = (_event, local) => pick(local);
    const is24Hour = uses24HourClock();
    DateTimePickerAndroid.open({ mode, is24Hour, value: toPicker(value), onValueChange });
  };

  return (
    <FieldFrame ref={useFocusOnError(field)} label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={name}
        aria-valuetext={shown}
        style={[outline, styles.box]}
        onPress={open}
      >
        <Text>{shown}</Text>
      </Touchable>
      {isOpen && (
        <WheelSheet
          title={name}
          mode={mode}
          value={toPicker(value)}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  wheel: { alignSelf: "center" },
});
