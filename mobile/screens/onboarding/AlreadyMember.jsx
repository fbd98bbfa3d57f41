import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/common/Button";
import { Page, Stack } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { useHousehold } from "@/hooks/queries/household";
import { t } from "@/utils/translate";

/** An invite opened on a phone that has a household. It changes nothing. */
export function AlreadyMember() {
  const navigation = useNavigation();
  const { household } = useHousehold();
  const goTo = (screen) => () => navigation.popTo("Tabs", { screen });

  return (
    <Page>
      <Placeholder
        icon="account-group"
        title={t("joining.alreadyIn.title")}
        message={t("joining.alreadyIn.message", { household: household.name })}
      />
      <Stack>
        <Button label={t("joining.alreadyIn.stay")} onPress={goTo("Today")} />
        <Button
          label={t("joining.alreadyIn.goToHousehold")}
          kind="tinted"
          onPress={goTo("Household")}
        />
      </Stack>
    </Page>
  );
}
