import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { useTheme } from "@/contexts/ThemeContext";
import { uses24HourClock } from "@/platform/clock";
import { formatDate, formatTime, fromLocalDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { errorOf, FieldFrame, useFocusOnError, useOutline } from "./FieldFrame";

// The picker works in UTC. After the phone changes zone, Hermes keeps the old one while the native
// picker takes the new one, so a `Date`'s local fields would differ from what the picker showed.
const IN_UTC = { timeZoneName: "UTC" };

const toUtcDate = (date, time) => new Date(`${date}T${time}:00Z`);

/** A time of day is picked on this date, which plays no part in the result. */
const ANY_DATE = "2027-01-15";

const MODES = {
  time: {
    toPicker: (time) => toUtcDate(ANY_DATE, time || "12:00"),
    fromPicker: (picked) => picked.toISOString().slice(11, 16),
    show: formatTime,
  },
  date: {
    toPicker: (date) => toUtcDate(date || fromLocalDate(new Date()), "12:00"),
    fromPicker: (picked) => picked.toISOString().slice(0, 10),
    show: (date) => formatDate(date),
  },
};

function WheelSheet({ title, mode, value, onPick, onClose }) {
  const { isDark } = useTheme();
  const [shown, setShown] = useState(value);
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...IN_UTC}
        mode={mode}
        display="spinner"
        themeVariant={isDark ? "dark" : "light"}
        value={shown}
        onValueChange={(_event, picked) => setShown(picked)}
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

  const pick = (picked) => {
    setIsOpen(false);
    field.handleChange(fromPicker(picked));
  };

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setIsOpen(true);
    const onValueChange = (_event, picked) => pick(picked);
    const is24Hour = uses24HourClock();
    DateTimePickerAndroid.open({
      ...IN_UTC,
      mode,
      is24Hour,
      value: toPicker(value),
      onValueChange,
    });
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
