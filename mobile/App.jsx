import { QueryClientProvider } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import IconSet from "@/assets/icons";
import { ErrorBoundary, ErrorPage } from "@/components/common/ErrorBoundary";
import { OverlayHost } from "@/components/overlays/OverlayHost";
import { GestureRoot } from "@/components/overlays/SwipeAway";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { useLaunch } from "@/hooks/queries/launch";
import { queryClient } from "@/hooks/queries/queryClient";
import { closeModals, showToast } from "@/hooks/store/overlays";
import { AppNavigator } from "@/navigation/AppNavigator";
import { openToday } from "@/navigation/navigationRef";
import { watchForUpdates } from "@/platform/updates";
import { t } from "@/utils/translate";

SplashScreen.preventAutoHideAsync();

const offerUpdate = (apply) =>
  showToast(t("common.update.ready"), [{ label: t("common.update.apply"), onPress: apply }]);

function Launch() {
  const { isPending, error, refetch } = useLaunch({ openToday });

  useEffect(() => {
    if (isPending) return;
    SplashScreen.hide();
    // The Join form has no icon, so the font for Today can arrive while a name is typed.
    IconSet.loadFont().catch(console.warn);
    // Without it the app still works, only not from a cold start offline.
    watchForUpdates(offerUpdate).catch(console.warn);
  }, [isPending]);

  if (isPending) return null;
  if (!error) return <AppNavigator />;
  return (
    <ErrorPage title={t("common.crash.launchTitle")} error={error} onRetry={() => refetch()} />
  );
}

export default function App() {
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <OverlayHost>
              <ErrorBoundary onReset={closeModals}>
                <Launch />
              </ErrorBoundary>
            </OverlayHost>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
