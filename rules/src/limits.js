/** Every stated limit of the product. Text limits count characters as a reader sees them. */
export const LIMITS = {
  displayName: 30,
  householdName: 40,
  petName: 40,
  slotLabel: 30,
  foodText: 80,
  note: 500,
  medicationName: 60,
  medicationDose: 60,
  portionAmount: 9999,

  slotsPerPet: 6,
  timesPerMedication: 12,
  membersPerHousehold: 10,
  freePets: 2,
  petsPerHousehold: 100,
  medicationsPerHousehold: 200,
  versionsPerRecord: 2000,
  editsRemembered: 50,

  windowMinutes: { min: 5, max: 360, default: 90 },
  leadMinutes: { min: 0, max: 120 },
  followUpMinutes: { min: 15, max: 240 },
  years: { min: 2000, max: 2099 },

  inviteHours: 24,
  recordsPerPush: 500,
  syncWaitSeconds: 25,
  historyPage: 50,
};
