import { BottomTabBar, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glyph } from "@/components/common/Glyph";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHouseholds } from "@/hooks/queries/household";
import { queryClient } from "@/hooks/queries/queryClient";
import { useArrival } from "@/hooks/store/arrival";
import { HouseholdSwitcher } from "@/screens/households/HouseholdSwitcher";
import { t } from "@/utils/translate";
import { TABS } from "./routes";
import { HEADER_OPTIONS, screenLayout } from "./screenLayout";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

/** Late enough to leave the start to Today. */
const PREFETCH_DELAY_MS = 300;

/** So that a tab opens at once, even if the signal has gone by then. */
function prefetchTabs() {
  const queries = Object.values(TABS).flatMap(({ screen }) => screen.query ?? []);
  const prefetch = () => queries.forEach((query) => queryClient.prefetchQuery(query));
  const timer = setTimeout(prefetch, PREFETCH_DELAY_MS);
  return () => clearTimeout(timer);
}

const tabBar = (props) => (
  <View role="navigation">
    <BottomTabBar {...props} />
  </View>
);

const WITH_SWITCHER = {
  headerTitleAlign: "left",
  headerRight: () => <HouseholdSwitcher />,
  headerRightContainerStyle: { flexShrink: 1, minWidth: 0, paddingRight: SPACE.l },
};

export function Tabs({ navigation }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasSeveral = useHouseholds().length > 1;
  const startsWithPet = useArrival((arrival) => arrival.startsWithPet);

  useEffect(() => prefetchTabs(), []);

  useEffect(() => {
    if (!startsWithPet) return undefined;
    // A moment later, once the browser's history has Today in it for Back to return to.
    const timer = setTimeout(() => {
      useArrival.setState({ startsWithPet: false });
      navigation.navigate("PetEditor");
    });
    return () => clearTimeout(timer);
  }, [startsWithPet, navigation]);

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { fontFamily: "System", fontSize: 12, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      {Object.entries(TABS).map(([name, { screen, title, icon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(title),
            tabBarIcon: ({ color }) => <Glyph name={icon} color={color} size={24} />,
            ...(name === "Today" && hasSeveral && WITH_SWITCHER),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
