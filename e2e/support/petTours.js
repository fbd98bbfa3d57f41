import { addServing, addWeekendTime, comingWeek, fill, mealLine, radio } from "./petEditor.js";
import { onMedication } from "./pro.js";
import { button, field, row, shown } from "./test.js";

// The tours of a pet's profile. See `tours.js`.

export const PET_TOURS = {
  async "a schedule with patterns"(world, stop) {
    const { sam, milo } = await onMedication(world);
    const page = await sam.open(`/pet/${milo.id}`);
    await button(page, "Edit pet").click();
    await mealLine(page, "Breakfast").click();
    await stop(page, "Meal", button(page, "Done"));
    await radio(page, "Some days").click();
    await page.getByRole("checkbox", { name: "Saturday" }).click();
    await page.getByRole("checkbox", { name: "Sunday" }).click();
    await addWeekendTime(page, "09:30");
    await addServing(page, { food: "Quillby Tuna Pâté", amount: "1/2", unit: "can" });
    await stop(page, "Meal, with everything", field(page, "Amount"));
    await button(page, "Done").click();
    await button(page, "Add the vet").click();
    await fill(page, {
      "Food name": "Kibble",
      "Portion amount": "1",
      Notes: "No grapes.\nGulps, so add a splash of water.",
      "Vet's name": "Dr Okafor",
      "Vet's phone number": "020 7946 0000",
    });
    await stop(page, "The coming week", comingWeek(page));
    await button(page, "Save").click();
    await stop(page, "Pet, for a sitter", row(page, /^Call the vet/));
  },

  async "away and archived"(world, stop) {
    const { sam, milo } = await onMedication(world);
    const page = await sam.open(`/pet/${milo.id}`);
    await row(page, /^Add days away/).click();
    await stop(page, "Days away", field(page, "First day"));
    await button(page, "Save").click();
    await button(page, "Edit pet").click();
    await button(page, "Delete pet").click();
    await stop(page, "Delete or archive", button(page, "Archive instead"));
    await button(page, "Archive instead").click();
    await page.getByRole("tab", { name: "Household" }).click();
    await stop(page, "Archived pets", shown(page, "Archived pets"));
    await row(page, /^Milo/).click();
    await stop(page, "Pet, archived", button(page, "Bring back"));
  },
};
