import { QueryErrorResetBoundary } from "@tanstack/react-query";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { TYPE } from "@/constants/theme";

/** Like the phones' own bars, the header stops growing while its buttons still have room. */
const TITLE_SIZE = Math.min(TYPE.header.fontSize, 26);

export const HEADER_OPTIONS = {
  headerTitleAlign: "center",
  headerShadowVisible: false,
  headerTitleStyle: { fontFamily: "System", fontSize: TITLE_SIZE, fontWeight: "600" },
};

export const screenLayout = ({ children }) => (
  <QueryErrorResetBoundary>
    {({ reset }) => <ErrorBoundary onReset={reset}>{children}</ErrorBoundary>}
  </QueryErrorResetBoundary>
);
