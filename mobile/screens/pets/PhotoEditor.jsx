import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { Linking, StyleSheet } from "react-native";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { Row } from "@/components/common/Row";
import { Touchable } from "@/components/common/Touchable";
import { Sheet } from "@/components/overlays/Sheet";
import { PetAvatar } from "@/components/pets/PetAvatar";
import { SPACE } from "@/constants/theme";
import { usePetPhoto } from "@/hooks/queries/pets";
import { CameraDeniedError } from "@/platform/photoPicker";
import { t } from "@/utils/translate";

const OPEN_SETTINGS = { label: t("common.openSettings"), onPress: () => Linking.openSettings() };

function PhotoProblem({ error }) {
  const isDenied = error instanceof CameraDeniedError;
  return (
    <Notice
      icon="alert-circle"
      tone="error"
      message={t(isDenied ? "common.errors.CameraDeniedError" : "pets.photo.notAPicture")}
      actions={isDenied ? [OPEN_SETTINGS] : []}
    />
  );
}

/**
 * `field` holds undefined until the photo is changed, then its address, or null for none. `picking`
 * is from `usePhotoPicking`.
 */
export function PhotoEditor({ field, picking }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const species = useStore(field.form.store, (state) => state.values.species);
  const saved = usePetPhoto(field.form.state.values.id);
  const photo = field.state.value === undefined ? saved : field.state.value;

  const action = picking.isPending ? "preparing" : photo ? "change" : "add";

  function pick(source) {
    setIsChoosing(false);
    picking.pick(source, field.handleChange);
  }

  function remove() {
    setIsChoosing(false);
    field.handleChange(null);
  }

  return (
    <>
      <Touchable
        disabled={picking.isPending}
        style={styles.photo}
        onPress={() => setIsChoosing(true)}
      >
        <PetAvatar species={species} photo={photo} size={80} />
        <Text variant="strong" tone="primary">
          {t(`pets.photo.${action}`)}
        </Text>
      </Touchable>
      {picking.error && <PhotoProblem error={picking.error} />}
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
