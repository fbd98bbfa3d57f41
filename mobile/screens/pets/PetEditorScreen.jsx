import { SPECIES } from "@pet-feeding-log/rules/input/fields";
import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";
import { Page, Stack } from "@/components/common/Page";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { SubmitButton, submitOnce } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { SPECIES_ICONS } from "@/components/pets/PetAvatar";
import { usePet } from "@/hooks/queries/household";
import { useSavePet } from "@/hooks/queries/pets";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { t } from "@/utils/translate";
import { FoodEditor } from "./FoodEditor";
import { MealsEditor } from "./MealsEditor";
import { newPetValues, petSchema, valuesOfPet } from "./petForm";
import { PetGone } from "./PetGone";
import { PhotoEditor } from "./PhotoEditor";
import { RemovePet } from "./RemovePet";
import { useRoomForPet } from "./useAddPet";
import { usePhotoPicking } from "./usePhotoPicking";
import { VetEditor } from "./VetEditor";

const SPECIES_OPTIONS = SPECIES.map((value) => ({
  value,
  label: t(`pets.species.${value}`),
  icon: SPECIES_ICONS[value],
}));

function PetEditor({ pet }) {
  const navigation = useNavigation();
  // Edits are measured against the pet as it was shown, so they never undo another phone's.
  const [original] = useState(pet);
  const savePet = useSavePet();
  const { hasRoom, explainNoRoom } = useRoomForPet();
  const picking = usePhotoPicking();

  const form = useValidatedForm({
    schema: petSchema,
    defaultValues: () => (pet ? valuesOfPet(pet) : newPetValues()),
    async onSubmit(values) {
      // Another phone may have taken the last place while this form was open.
      if (!original && !hasRoom) return explainNoRoom();
      if (!(await picking.finished())) return;
      await savePet({ original, values, newPhoto: form.getFieldValue("newPhoto") });
      leave();
    },
  });
  const leave = useLeaveGuard(form);
  const leaveForToday = () => leave(() => navigation.popTo("Tabs", { screen: "Today" }));

  return (
    <Page footer={<SubmitButton form={form} />}>
      <form.Field name="newPhoto">
        {(field) => <PhotoEditor field={field} picking={picking} />}
      </form.Field>
      <Stack>
        <form.Field name="name">
          {(field) => (
            <TextField
              field={field}
              label={t("pets.editor.name")}
              autoCapitalize="words"
              onSubmitEditing={original ? undefined : () => submitOnce(form)}
            />
          )}
        </form.Field>
        <form.Field name="species">
          {(field) => (
            <ChoiceField field={field} label={t("pets.editor.species")} options={SPECIES_OPTIONS} />
          )}
        </form.Field>
      </Stack>
      <MealsEditor form={form} pet={original} />
      <FoodEditor form={form} />
      <form.Field name="notes">
        {(field) => (
          <TextField
            field={field}
            label={t("pets.editor.notes")}
            hint={t("pets.editor.notesHint")}
            multiline
          />
        )}
      </form.Field>
      <VetEditor form={form} />
      {pet && <RemovePet pet={pet} onRemoved={leaveForToday} />}
    </Page>
  );
}

export default function PetEditorScreen({ navigation, route }) {
  const petId = route.params?.petId;
  const pet = usePet(petId);

  useLayoutEffect(() => {
    if (petId) navigation.setOptions({ title: t("pets.editor.editTitle") });
  }, [navigation, petId]);

  return petId && !pet ? <PetGone /> : <PetEditor key={petId} pet={pet} />;
}
