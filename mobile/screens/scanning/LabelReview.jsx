import { formatPortion } from "@pet-feeding-log/rules/input/portion";
import Joi from "joi";
import { Button } from "@/components/common/Button";
import { Text } from "@/components/common/Text";
import { Notice } from "@/components/common/Notice";
import { Page, Section } from "@/components/common/Page";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { FoodFields } from "@/screens/pets/FoodEditor";
import { FOOD_FIELDS, petSchema } from "@/screens/pets/petForm";
import { t } from "@/utils/translate";

const schema = Joi.object(
  Object.fromEntries(FOOD_FIELDS.map((key) => [key, petSchema.extract(key)])),
);

const typedPortion = (amount, unit) => ({
  portionAmount: formatPortion(amount, unit),
  portionUnit: unit,
});

/** Only what was filled in, so that an empty field never erases what the editor holds. */
const filledIn = ({ foodBrand, foodName, portionAmount, portionUnit }) => ({
  ...(foodBrand && { foodBrand }),
  ...(foodName && { foodName }),
  ...(portionAmount && typedPortion(portionAmount, portionUnit)),
});

/** The suggestions, to correct. `onConfirm` gets them as values of the Pet Editor's form. */
export function LabelReview({ label: { brand, product, portion, guide }, onConfirm, onRescan }) {
  const form = useValidatedForm({
    schema,
    defaultValues: {
      foodBrand: brand,
      foodName: product,
      portionAmount: "",
      portionUnit: "cup",
      ...(portion && typedPortion(portion.amount, portion.unit)),
    },
    onSubmit: (values) => onConfirm(filledIn(values)),
  });

  return (
    <Page footer={<SubmitButton form={form} label={t("scanning.label.confirm")} />}>
      <Section title={t("scanning.label.check")}>
        <Text tone="secondary">{t("scanning.label.checkMessage")}</Text>
      </Section>
      <FoodFields form={form} />
      {guide && (
        <Notice
          icon="information"
          title={t("scanning.label.guideTitle")}
          message={t("scanning.label.guideMessage", { guide })}
        />
      )}
      <Button label={t("scanning.label.again")} icon="camera" kind="tinted" onPress={onRescan} />
    </Page>
  );
}
