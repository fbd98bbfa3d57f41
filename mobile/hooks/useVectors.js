import { useQuery } from "@tanstack/react-query";
import { codeQuery } from "@/components/common/loadedLater";

const VECTORS = codeQuery(() => import("@/components/common/vectors"));

/** `{ Svg, Path, QRCode }`, or undefined for the moment that they take to load. */
export const useVectors = () => useQuery(VECTORS).data;
