import { StyleSheet, View } from "react-native";
import { Text, Heading } from "@/components/common/Text";
import { ems, SPACE } from "@/constants/theme";
import { t } from "@/utils/translate";
import { PetAvatar } from "./PetAvatar";

export function PetProfile({ pet, photo, lastFed }) {
  return (
    <View style={styles.profile}>
      <PetAvatar species={pet.species} photo={photo} size={64} />
      <View style={styles.text}>
        <Heading variant="header">{pet.name}</Heading>
        <Text>{lastFed}</Text>
        <Text variant="caption" tone="secondary">
          {t(`pets.species.${pet.species}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.l },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: ems(10), gap: 2 },
});
