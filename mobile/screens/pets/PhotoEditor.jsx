import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { Linking, StyleSheet } from "react-native";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { Row } from "@/components/common/Row";
import { Touchable } from "@/components/common/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { SPACE } from "@/constants/theme";
import { usePetPhoto } from "@/hooks/queries/pets";
import { showToast } from "@/hooks/store/overlays";
import { CameraDeniedError, pickPhoto } from "@/platform/photoPicker";
import { describeError } from "@/utils/describeError";
import { t } from "@/utils/translate";

const OPEN_SETTINGS = { label: t("common.openSettings"), onPress: () => Linking.openSettings() };

/** `field` holds undefined until the photo is changed, then its address, or null for none. */
export function PhotoEditor({ field }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const species = useStore(field.form.store, (state) => state.values.species);
  const saved = usePetPhoto(field.form.state.values.id);
  const photo = field.state.value === undefined ? saved : field.state.value;

  async function pick(source) {
    setIsChoosing(false);
    try {
      const picked = await pickPhoto(source);
      if (picked) field.handleChange(picked);
    } catch (error) {
      showToast(describeError(error), error instanceof CameraDeniedError ? [OPEN_SETTINGS] : []);
    }
  }

  function remove() {
    setIsChoosing(false);
    field.handleChange(null);
  }

  return (
    <>
      <Touchable style={styles.photo} onPress={() => setIsChoosing(true)}>
        <PetAvatar species={species} photo={photo} size={80} />
        <Text variant="strong" tone="primary">
          {t(photo ? "pets.photo.change" : "pets.photo.add")}
        </Text>
      </Touchable>
      {isChoosing && (
        <Sheet
          title={t("pets.photo.title")}
          subtitle={t("pets.photo.staysHere")}
          onClose={() => setIsChoosing(false)}
        >
          <Card>
            <Row icon="camera" title={t("pets.photo.camera")} onPress={() => pick("camera")} />
            <Row icon="image" title={t("pets.photo.library")} onPress={() => pick("library")} />
            {photo && (
              <Row icon="delete" tone="error" title={t("pets.photo.remove")} onPress={remove} />
            )}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: "center", alignItems: "center", gap: SPACE.s },
});
