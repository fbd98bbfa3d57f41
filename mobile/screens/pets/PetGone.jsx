import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { t } from "@/utils/translate";

/** Takes the place of any screen about a pet that has just been deleted on another phone. */
export function PetGone() {
  const navigation = useNavigation();
  const toToday = () => navigation.popTo("Tabs", { screen: "Today" });
  return (
    <Page>
      <Placeholder
        icon="paw"
        title={t("pets.gone.title")}
        message={t("pets.gone.message")}
        action={{ label: t("pets.gone.action"), onPress: toToday }}
      />
    </Page>
  );
}
