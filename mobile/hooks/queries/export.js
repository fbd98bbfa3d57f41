import { csvFileName, toCsv } from "@pet-feeding-log/rules/csv";
import { useQuery } from "@tanstack/react-query";
import { shareCsv } from "@/platform/sharing";
import { client } from "@/runtime/client";
import { readMatching } from "@/sync/store/history";
import { useAction } from "./action";
import { LOG_KEY } from "./queryClient";

const { store } = client;

/** How many rows a filter would export, or undefined while they are counted. */
export const useRowCount = (filter) =>
  useQuery({
    queryKey: [LOG_KEY, "rowCount", filter],
    queryFn: async () => (await readMatching(store.getState(), filter)).length,
  }).data;

export const useExport = () =>
  useAction(async (filter) => {
    const state = store.getState();
    const { pets, names, calendar } = state.view;
    const entries = await readMatching(state, filter);
    const { from = entries[0].date, to = entries[entries.length - 1].date } = filter;
    const petName = pets.find(({ id }) => id === filter.petId)?.name;
    const events = entries.map((entry) => entry.event);
    await shareCsv(csvFileName({ petName, from, to }), toCsv({ events, pets, names, calendar }));
  });
