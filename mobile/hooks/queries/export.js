import { csvFileName, toCsv } from "@pet-feeding-log/rules/csv";
import { shareCsv } from "@/platform/sharing";
import { activeClient } from "@/runtime/households";
import { readMatching } from "@/sync/store/history";
import { useAction } from "./action";
import { useLogQuery } from "./household";

/** How many rows a filter would export, or undefined while they are counted. */
export const useRowCount = (filter) =>
  useLogQuery(["rowCount", filter], async (state) => (await readMatching(state, filter)).length)
    .data;

export const useExport = () =>
  useAction(async (filter) => {
    const state = activeClient().store.getState();
    const { pets, names, calendar } = state.view;
    const entries = await readMatching(state, filter);
    const { from = entries[0].date, to = entries[entries.length - 1].date } = filter;
    const petName = pets.find(({ id }) => id === filter.petId)?.name;
    const events = entries.map((entry) => entry.event);
    await shareCsv(csvFileName({ petName, from, to }), toCsv({ events, pets, names, calendar }));
  });
