import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Glyph } from "@/components/common/Glyph";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { Touchable } from "@/components/common/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHousehold } from "@/hooks/queries/household";
import { useHouseholdsWithMeals } from "@/hooks/queries/otherHouseholds";
import { joinDetails } from "@/utils/format";
import { t } from "@/utils/translate";
import { HouseholdCards } from "./HouseholdCards";

function HouseholdsSheet({ onClose }) {
  const navigation = useNavigation();
  function add() {
    onClose();
    navigation.navigate("AddHousehold");
  }
  return (
    <Sheet title={t("households.title")} onClose={onClose}>
      <Stack>
        <HouseholdCards onChosen={onClose} />
      </Stack>
      <Button label={t("households.add")} icon="plus" kind="plain" onPress={add} />
    </Sheet>
  );
}

/** For Today's header on a phone with several households. It marks a meal that is due elsewhere. */
export function HouseholdSwitcher() {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = useHousehold().household;
  const waiting = useHouseholdsWithMeals().filter(({ petsDue }) => petsDue.length > 0);
  const names = waiting.map(({ view }) => view.household.name).join(", ");
  const remark = names && t("households.elsewhere", { names });

  return (
    <>
      <Touchable
        aria-label={joinDetails(t("households.switch", { name }), remark)}
        style={styles.switcher}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="strong" tone="primary" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Glyph name="chevron-down" color={colors.primary} />
        {waiting.length > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            <Glyph name="bowl-mix" size={14} color={colors.onPrimary} />
          </View>
        )}
      </Touchable>
      {isOpen && <HouseholdsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, maxWidth: "100%" },
  name: { flexShrink: 1 },
  badge: { padding: SPACE.xs, borderRadius: 999 },
});
