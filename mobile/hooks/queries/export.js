import { toCsv } from "@pet-feeding-log/rules/csv";
import { exportName } from "@pet-feeding-log/rules/history/fileName";
import { fedAtOf } from "@pet-feeding-log/rules/meals/status";
import { shareCsv, shareReport } from "@/platform/sharing";
import { activeClient } from "@/runtime/households";
import { countEvents, readEvents, readScene } from "@/sync/store/history";
import { useAction } from "./action";
import { summarizeScene } from "./history";
import { useLogQuery } from "./household";

// An export's filter is `{ petId?, from?, to? }`.

/** Counting stops past this, so that Export opens as fast after five years as after a week. */
export const MOST_COUNTED = 500;

/** How many rows the CSV would have, up to one more than `MOST_COUNTED`. Undefined at first. */
export const useRowCount = (filter) =>
  useLogQuery(["rowCount", filter], (state) => countEvents(state, filter, MOST_COUNTED + 1)).data;

export const useExportCsv = () =>
  useAction(async (filter) => {
    const state = activeClient().store.getState();
    const { pets, names, calendar } = state.view;
    const events = await readEvents(state, filter);
    const dateOf = (event) => calendar.dateOf(fedAtOf(event));
    const { from = dateOf(events[0]), to = dateOf(events.at(-1)) } = filter;
    const petName = pets.find(({ id }) => id === filter.petId)?.name;
    const name = exportName({ petName, subject: "feedings", from, to });
    await shareCsv(name, toCsv({ events, pets, names, calendar }));
  });

/** For a filter with a pet, behind Pro. `toHtml` turns its summary into the report. */
export const useExportReport = (toHtml) =>
  useAction(async (filter) => {
    const scene = await readScene(activeClient().store.getState(), { ...filter, isPro: true });
    const summary = summarizeScene({ ...scene, now: Date.now() });
    const name = exportName({ petName: summary.pet.name, subject: "report", ...summary.span });
    await shareReport(name, toHtml(summary));
  });
