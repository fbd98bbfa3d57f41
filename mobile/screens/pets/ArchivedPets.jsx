import { isGuest } from "@pet-feeding-log/rules/household";
import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/common/Card";
import { Notice } from "@/components/common/Notice";
import { Section } from "@/components/common/Page";
import { Row } from "@/components/common/Row";
import { SPECIES_ICONS } from "@/components/pets/PetAvatar";
import { useHousehold } from "@/hooks/queries/household";
import { useMealContext } from "@/hooks/queries/mealContext";
import { useBringBackPet } from "@/hooks/queries/pets";
import { formatDate } from "@/utils/format";
import { t } from "@/utils/translate";
import { useRoomForPet } from "./useAddPet";

function describeArchiving({ archivedAt }, { calendar, now }) {
  const date = formatDate(calendar.dateOf(Date.parse(archivedAt)), calendar.dateOf(now));
  return t("pets.archive.since", { date });
}

/** Leads to each archived pet, and draws nothing when there is none. */
export function ArchivedPets() {
  const navigation = useNavigation();
  const context = useMealContext();
  const archived = useHousehold().pets.filter((pet) => pet.archivedAt);
  if (archived.length === 0) return null;

  return (
    <Section title={t("pets.archive.list")}>
      <Card>
        {archived.map((pet) => (
          <Row
            key={pet.id}
            icon={SPECIES_ICONS[pet.species]}
            title={pet.name}
            detail={describeArchiving(pet, context)}
            onPress={() => navigation.navigate("PetDetail", { petId: pet.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

/** Stands in place of an archived pet's meals. Bringing it back counts as adding a pet. */
export function ArchivedNotice({ pet }) {
  const { me } = useHousehold();
  const context = useMealContext();
  const bringBack = useBringBackPet();
  const { hasRoom, explainNoRoom } = useRoomForPet();
  const onPress = () => (hasRoom ? bringBack(pet) : explainNoRoom());
  return (
    <Notice
      icon="archive"
      title={describeArchiving(pet, context)}
      message={t("pets.archive.notice")}
      actions={isGuest(me) ? [] : [{ label: t("pets.archive.bringBack"), onPress }]}
    />
  );
}
