import { useArrival } from "@/hooks/store/arrival";
import { deviceTimeZone } from "@/platform/clock";
import { client } from "@/runtime/client";
import { useAction, useSubmit } from "./action";

const { membership } = client;

export const useCreateHousehold = () =>
  useSubmit(async (details) => {
    await membership.create({ ...details, timeZone: deviceTimeZone() });
    useArrival.setState({ startsWithPet: true, endReason: null });
  });

/** For a phone that holds a sign-in that the server refuses, and no data. */
export const useStartOver = () => useAction(() => client.session.forget(null));
