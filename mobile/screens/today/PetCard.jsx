import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { usePetPhoto } from "@/hooks/queries/pets";
import { useRefusals } from "@/hooks/queries/sync";
import { MealCard } from "./MealCard";
import { RefusalNotice } from "./RefusalNotice";

/** A pet's whole card, with whatever the server refused about that pet. */
export const PetCard = memo(function PetCard({ day }) {
  const navigation = useNavigation();
  const petId = day.pet.id;
  const refusals = useRefusals().filter((refusal) => refusal.petId === petId);
  return (
    <MealCard
      day={day}
      photo={usePetPhoto(petId)}
      onOpenPet={() => navigation.navigate("PetDetail", { petId })}
    >
      {refusals.map((refusal) => (
        <RefusalNotice key={refusal.id} refusal={refusal} style={styles.inCard} />
      ))}
    </MealCard>
  );
});

const styles = StyleSheet.create({ inCard: { borderTopLeftRadius: 0, borderTopRightRadius: 0 } });
