import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Button } from "@/components/common/Button";
import { Page, Stack } from "@/components/common/Page";
import { Placeholder } from "@/components/common/Placeholder";
import { useHousehold } from "@/hooks/queries/household";
import { useArrival } from "@/hooks/store/arrival";
import { t } from "@/utils/translate";

/** An invite opened on a phone that has a household. It changes nothing, and is kept for later. */
export function AlreadyMember({ invite }) {
  const navigation = useNavigation();
  const { household } = useHousehold();
  const goTo = (screen) => () => navigation.popTo("Tabs", { screen });

  useEffect(() => {
    if (invite) useArrival.setState({ invite });
  }, [invite]);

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
