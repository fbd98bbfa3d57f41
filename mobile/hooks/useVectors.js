import { useQuery } from "@tanstack/react-query";

const VECTORS = {
  queryKey: ["vectors"],
  queryFn: () => import("@/components/common/vectors"),
  gcTime: Infinity,
  throwOnError: true,
};

/** `{ Svg, Path, QRCode }`, or undefined for the moment that they take to load. */
export const useVectors = () => useQuery(VECTORS).data;
