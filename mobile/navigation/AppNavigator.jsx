import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useStage } from "@/hooks/queries/household";
import { closeModals } from "@/hooks/store/overlays";
import FirstSyncScreen from "@/screens/onboarding/FirstSyncScreen";
import { SheetHost } from "@/screens/sheets/SheetHost";
import { t } from "@/utils/translate";
import { InHouseholdOfPet, useResetOnSwitch } from "./householdRoutes";
import { linkingFor } from "./linking";
import { navigationRef } from "./navigationRef";
import { INSIDE, OUTSIDE } from "./routes";
import { HEADER_OPTIONS, screenLayout } from "./screenLayout";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

const ROUTES_BY_STAGE = {
  outside: OUTSIDE,
  loading: { FirstSync: { screen: FirstSyncScreen, title: "common.appName", isBare: true } },
  inside: { Tabs: { screen: Tabs, title: "common.appName", isBare: true }, ...INSIDE },
};

const stackScreenLayout = ({ route, children }) =>
  screenLayout({
    children: <InHouseholdOfPet petId={route.params?.petId}>{children}</InHouseholdOfPet>,
  });

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const { primary, page, text, hairline, error } = colors;
    const named = { background: page, card: page, border: hairline, notification: error };
    return { ...DefaultTheme, dark: isDark, colors: { primary, text, ...named } };
  }, [colors, isDark]);
}

export function AppNavigator() {
  const stage = useStage();
  const linking = useMemo(() => linkingFor(stage), [stage]);
  useResetOnSwitch();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={linking}
      onStateChange={closeModals}
    >
      <Stack.Navigator
        screenLayout={stackScreenLayout}
        screenOptions={{
          ...HEADER_OPTIONS,
          // On the web, a title that fills the bar would run into the back arrow.
          headerTitleStyle: { ...HEADER_OPTIONS.headerTitleStyle, paddingHorizontal: SPACE.l },
          headerBackButtonDisplayMode: "minimal",
          // The long-press menu pops several screens at once, past the question about unsaved edits.
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Group navigationKey={stage}>
          {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, { screen, title, isBare }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={{ title: t(title), headerShown: !isBare }}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {stage === "inside" && <SheetHost />}
    </NavigationContainer>
  );
}
