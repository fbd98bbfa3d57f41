import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { t } from "@/utils/translate";
import { Entry } from "./Entry";

const FIRST_SHOWN = 10;
const SHOWN_PER_TAP = 30;

/** Entries with a note, oldest first. Years of them wait behind a button, the latest showing. */
export function Notes({ notes }) {
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  if (notes.length === 0) return <Text tone="secondary">{t("history.summary.noNotes")}</Text>;
  return (
    <>
      {notes.length > shownCount && (
        <Button
          label={t("history.summary.earlierNotes", { count: notes.length - shownCount })}
          kind="plain"
          onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
        />
      )}
      {notes.slice(-shownCount).map((entry) => (
        <Entry key={entry.event.id} entry={entry} />
      ))}
    </>
  );
}
