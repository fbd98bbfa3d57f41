import { QueryErrorResetBoundary } from "@tanstack/react-query";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { TYPE } from "@/constants/theme";

export const HEADER_OPTIONS = {
  headerTitleAlign: "center",
  headerShadowVisible: false,
  headerTitleStyle: { fontFamily: "System", fontSize: TYPE.header.fontSize, fontWeight: "600" },
};

export const screenLayout = ({ children }) => (
  <QueryErrorResetBoundary>
    {({ reset }) => <ErrorBoundary onReset={reset}>{children}</ErrorBoundary>}
  </QueryErrorResetBoundary>
);
