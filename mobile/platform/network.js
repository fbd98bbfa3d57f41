import { getNetworkStateAsync } from "expo-network";

/** Used only to word a failed request. A home server needs a network, but not the internet. */
export const isOnline = async () => (await getNetworkStateAsync()).isConnected !== false;
