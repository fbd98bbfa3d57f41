import { displayName } from "@pet-feeding-log/rules/input/fields";
import Joi from "joi";
import { Image, StyleSheet, View } from "react-native";
import icon from "@/public/icon-192.png";
import { Button } from "@/components/common/Button";
import { Text, Heading } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { RADIUS, SPACE } from "@/constants/theme";
import { useCreateHousehold } from "@/hooks/queries/membership";
import { useArrival } from "@/hooks/store/arrival";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { defaultServerUrl } from "@/platform/server";
import { t } from "@/utils/translate";
import { NameField } from "./NameField";
import { ServerField, serverUrlSchema } from "./ServerField";

const schema = Joi.object({
  displayName: displayName.label(t("onboarding.yourName")),
  serverUrl: serverUrlSchema,
});

export default function OnboardingScreen({ navigation }) {
  const endReason = useArrival((arrival) => arrival.endReason);
  const form = useValidatedForm({
    schema,
    defaultValues: { displayName: "", serverUrl: defaultServerUrl },
    onSubmit: useCreateHousehold(),
  });

  const goToJoin = () => {
    useArrival.setState(form.state.values);
    navigation.navigate("Join");
  };

  return (
    <Page>
      <View style={styles.welcome}>
        <Image aria-hidden source={icon} style={styles.icon} />
        <Heading variant="title" aria-level={1} centered>
          {t("common.appName")}
        </Heading>
        <Text tone="secondary" centered>
          {t("onboarding.promise")}
        </Text>
      </View>
      {endReason && <Notice icon="information" message={t(`onboarding.ended.${endReason}`)} />}
      <Stack>
        <NameField form={form} />
        <ServerField form={form} />
      </Stack>
      <Stack>
        <SubmitButton form={form} label={t("onboarding.create")} />
        <Button label={t("onboarding.join")} kind="tinted" onPress={goToJoin} />
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: "center", gap: SPACE.s, paddingVertical: SPACE.xl },
  icon: {
    alignSelf: "center",
    width: 88,
    height: 88,
    borderRadius: RADIUS.sheet,
    marginBottom: SPACE.m,
  },
});
