import { displayName } from "@pet-feeding-log/rules/input/fields";
import { useNavigation } from "@react-navigation/native";
import Joi from "joi";
import { useEffect } from "react";
import { Image, StyleSheet, View } from "react-native";
import icon from "@/public/icon-192.png";
import { Button } from "@/components/common/Button";
import { Text, Heading } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Stack } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { RADIUS, SPACE } from "@/constants/theme";
import { useStored } from "@/hooks/queries/household";
import { useCreateHousehold } from "@/hooks/queries/joining";
import { useArrival } from "@/hooks/store/arrival";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { defaultServerUrl } from "@/platform/server";
import { Farewells } from "@/screens/households/Farewells";
import { t } from "@/utils/translate";
import { NameField } from "./NameField";
import { ServerField, serverUrlSchema } from "./ServerField";

const schema = Joi.object({
  displayName: displayName.label(t("onboarding.yourName")),
  serverUrl: serverUrlSchema,
});

/** Reopens an invite whose screen closed when the phone's last household ended. */
function useOpenInvite() {
  const navigation = useNavigation();
  useEffect(() => {
    // A moment later, once the navigator has this screen for Back to return to.
    const timer = setTimeout(() => {
      const { openInvite } = useArrival.getState();
      useArrival.setState({ openInvite: null });
      if (openInvite) navigation.navigate("Join", openInvite);
    });
    return () => clearTimeout(timer);
  }, [navigation]);
}

function Welcome() {
  useOpenInvite();
  const hasLeft = useArrival((arrival) => arrival.endReason === "left");
  return (
    <>
      <View style={styles.welcome}>
        <Image aria-hidden source={icon} style={styles.icon} />
        <Heading variant="title" aria-level={1} centered>
          {t("common.appName")}
        </Heading>
        <Text tone="secondary" centered>
          {t("onboarding.promise")}
        </Text>
      </View>
      {hasLeft && <Notice icon="information" message={t("onboarding.left")} />}
      <Farewells />
    </>
  );
}

/** The way into a phone's first household, and into any further one. */
export default function OnboardingScreen({ navigation }) {
  const me = useStored(({ view }) => view?.me);
  const create = useCreateHousehold();
  const form = useValidatedForm({
    schema,
    defaultValues: { displayName: me?.displayName ?? "", serverUrl: defaultServerUrl },
    onSubmit: (values) => create({ ...values, isAnother: Boolean(me) }),
  });

  const goToJoin = () => {
    useArrival.setState(form.state.values);
    navigation.navigate("Join");
  };

  return (
    <Page>
      {me ? <Text tone="secondary">{t("households.addPromise")}</Text> : <Welcome />}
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
