import { useState } from "react";
import { Button } from "@/components/common/Button";
import { t } from "@/utils/translate";

const FIRST_SHOWN = 10;
const SHOWN_PER_TAP = 30;

/** Gives `render` the last few of some `items`. Years of earlier ones wait behind a button. */
export function LatestFew({ items, render }) {
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  return (
    <>
      {items.length > shownCount && (
        <Button
          label={t("history.summary.earlier", { count: items.length - shownCount })}
          kind="plain"
          onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
        />
      )}
      {render(items.slice(-shownCount))}
    </>
  );
}
