import { useNavigation } from "@react-navigation/native";
import { Page } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { t } from "@/utils/translate";

/** Stands in for a Pro screen. `words` is the locale key of its `title` and `message`. */
export function NeedsPro({ words }) {
  const navigation = useNavigation();
  return (
    <Page>
      <Placeholder
        icon="crown"
        title={t(`${words}.title`)}
        message={t(`${words}.message`)}
        action={{ label: t("pro.see"), onPress: () => navigation.navigate("Paywall") }}
      />
    </Page>
  );
}
