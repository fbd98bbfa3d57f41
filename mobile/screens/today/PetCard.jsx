import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { usePetDay } from "@/hooks/queries/petDays";
import { usePetPhoto } from "@/hooks/queries/pets";
import { useRefusals } from "@/hooks/queries/sync";
import { MealCard } from "./MealCard";
import { RefusalNotice } from "./RefusalNotice";

/** A pet's whole card, with whatever the server refused about that pet. Feeding one redraws one. */
export const PetCard = memo(function PetCard({ petId }) {
  const navigation = useNavigation();
  const day = usePetDay(petId);
  const photo = usePetPhoto(petId);
  const refusals = useRefusals().filter((refusal) => refusal.petId === petId);
  if (!day) return null;

  return (
    <View style={styles.contained}>
      <MealCard
        day={day}
        photo={photo}
        onOpenPet={() => navigation.navigate("PetDetail", { petId })}
      >
        {refusals.map((refusal) => (
          <RefusalNotice key={refusal.id} refusal={refusal} style={styles.inCard} />
        ))}
      </MealCard>
    </View>
  );
});

const SHADOW_ROOM = 6;

const styles = StyleSheet.create({
  // A browser then paints only the card that changed. It also clips, so the shadow is given room.
  contained: Platform.select({
    web: { contain: "content", margin: -SHADOW_ROOM, padding: SHADOW_ROOM },
  }),
  inCard: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
