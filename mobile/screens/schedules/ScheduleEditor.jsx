import { COLLECTIONS } from "@pet-feeding-log/rules/records/collections";
import { pick, SLOT_FIELDS } from "@pet-feeding-log/rules/records/declared";
import { activeSlots } from "@pet-feeding-log/rules/schedule/slots";
import { useState } from "react";
import { Keyboard } from "react-native";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { AddLink } from "@/components/forms/AddLink";
import { newId } from "@/hooks/queries/household";
import { inTimeOrder } from "@/utils/describeSchedule";

/** The slots of a pet or a medication as its editor holds them, without their earlier versions. */
export const slotValuesOf = (collection, document) =>
  activeSlots(document).map((slot) => pick(slot, ["id", ...SLOT_FIELDS[collection].names]));

export const newSlot = (collection, settings) => ({
  id: newId(),
  ...SLOT_FIELDS[collection].defaults,
  ...settings,
});

/**
 * A `field` of slots, one line each, which opens in a sheet. `describe(slot)` words a line,
 * `suggest(slots)` gives a slot to add, and `children({ slot, others, isNew, onDone, onRemove,
 * onClose })` draws the sheet. The field only ever holds a sound schedule.
 */
export function ScheduleEditor({ field, collection, describe, suggest, addLabel, children }) {
  const [opened, setOpened] = useState(null);
  const slots = field.state.value;
  const others = slots.filter(({ id }) => id !== opened?.id);
  const isNew = others.length === slots.length;

  function open(slot) {
    Keyboard.dismiss();
    setOpened(slot);
  }

  function finish(changed) {
    field.handleChange(changed);
    setOpened(null);
  }

  const withEdit = (edited) =>
    isNew ? [...slots, edited] : slots.map((slot) => (slot.id === edited.id ? edited : slot));

  return (
    <>
      <Card>
        {inTimeOrder(slots).map((slot) => (
          <Row key={slot.id} {...describe(slot)} onPress={() => open(slot)} />
        ))}
      </Card>
      {slots.length < COLLECTIONS[collection].slots.most && (
        <AddLink label={addLabel} onPress={() => open(suggest(slots))} />
      )}
      {opened &&
        children({
          slot: opened,
          others,
          isNew,
          onDone: (edited) => finish(withEdit({ ...opened, ...edited })),
          onRemove: !isNew && others.length > 0 ? () => finish(others) : undefined,
          onClose: () => setOpened(null),
        })}
    </>
  );
}
