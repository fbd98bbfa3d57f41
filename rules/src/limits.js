/** Every stated limit of the product. Text limits count characters as a reader sees them. */
export const LIMITS = {
  displayName: 30,
  householdName: 40,
  petName: 40,
  slotLabel: 30,
  foodText: 80,
  /** A food's brand and name, with a space between them. */
  servingFood: 161,
  vetName: 80,
  phoneNumber: 40,
  note: 500,
  medicationName: 60,
  medicationDose: 60,
  portionAmount: 9999,
  weightAmount: 99_999,

  slotsPerPet: 6,
  timesPerMedication: 12,
  /** Of one pet or medication, removed ones included. */
  slotsEverMade: 200,
  servingsPerMeal: 3,
  awaySpansPerPet: 200,
  membersPerHousehold: 10,
  devicesPerMember: 10,
  buttonsPerHousehold: 20,
  freePets: 2,
  petsPerHousehold: 100,
  medicationsPerHousehold: 200,
  versionsPerRecord: 2000,
  editsRemembered: 50,
  /** The other months that one entry has been moved through. */
  formerMonths: 24,
  /** The latest revisions of an entry whose ids it keeps. */
  revisionsRemembered: 10,

  windowMinutes: { min: 5, max: 360, default: 90 },
  everyDays: { min: 2, max: 365 },
  leadMinutes: { min: 0, max: 120 },
  followUpMinutes: { min: 15, max: 240 },
  years: { min: 2000, max: 2099 },

  inviteHours: 24,
  deviceLinkMinutes: 10,
  recordsPerPush: 500,
  syncWaitSeconds: 25,
  historyPage: 50,
};
