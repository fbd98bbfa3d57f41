import { isGuest } from "@pet-feeding-log/rules/household";
import { useState } from "react";
import { Button } from "@/components/common/Button";
import { Stack } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { Sheet } from "@/components/overlays/Sheet";
import { useHousehold } from "@/hooks/queries/household";
import { useArchivePet, useDeletePet } from "@/hooks/queries/pets";
import { ask } from "@/hooks/store/overlays";
import { t } from "@/utils/translate";

function DeleteSheet({ pet, onArchive, onDelete, onClose }) {
  return (
    <Sheet title={t("pets.delete.title", { pet: pet.name })} onClose={onClose}>
      <Text>{t("pets.delete.message")}</Text>
      {!pet.archivedAt && (
        <>
          <Text>{t("pets.delete.orArchive")}</Text>
          <Button label={t("pets.archive.instead")} icon="archive" onPress={onArchive} />
        </>
      )}
      <Stack>
        <Button label={t("common.delete")} kind="tinted" tone="error" onPress={onDelete} />
        <Button label={t("common.cancel")} kind="plain" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

/** Ends the Pet Editor with Archive and Delete, and calls `onRemoved` after either. */
export function RemovePet({ pet, onRemoved }) {
  const { me } = useHousehold();
  const [isDeleting, setIsDeleting] = useState(false);
  const archivePet = useArchivePet();
  const deletePet = useDeletePet();
  if (isGuest(me)) return null;

  function removeBy(action) {
    setIsDeleting(false);
    action(pet);
    onRemoved();
  }

  async function confirmArchive() {
    const isConfirmed = await ask({
      title: t("pets.archive.title", { pet: pet.name }),
      message: t("pets.archive.message"),
      confirmLabel: t("pets.archive.confirm"),
      icon: "archive",
      tone: "primary",
    });
    if (isConfirmed) removeBy(archivePet);
  }

  return (
    <Stack>
      {!pet.archivedAt && (
        <Button
          label={t("pets.archive.action")}
          icon="archive"
          kind="plain"
          onPress={confirmArchive}
        />
      )}
      <Button
        label={t("pets.delete.action")}
        icon="delete"
        kind="plain"
        tone="error"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <DeleteSheet
          pet={pet}
          onArchive={() => removeBy(archivePet)}
          onDelete={() => removeBy(deletePet)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Stack>
  );
}
