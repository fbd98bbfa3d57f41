import { Page } from "@/components/common/Page";
import { Steady } from "@/components/common/Steady";
import { SPACE } from "@/constants/theme";
import { usePet } from "@/hooks/queries/household";
import { PetGone } from "@/screens/pets/PetGone";
import { DayLine } from "./DayLine";
import { PetCard } from "./PetCard";
import { SyncNotice } from "./SyncNotice";

/** Where a tag by the bowl, a shortcut or a widget leads: one pet's card. Opening it logs nothing. */
export default function FeedScreen({ route }) {
  const { petId } = route.params;
  const pet = usePet(petId);
  if (!pet) return <PetGone />;

  return (
    <Page>
      <Steady style={{ gap: SPACE.m }}>
        <DayLine />
        <SyncNotice />
        <PetCard petId={petId} />
      </Steady>
    </Page>
  );
}
