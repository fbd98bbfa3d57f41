/** The limits that only the server needs to know. The product's own are in the rules. */
export const SERVER_LIMITS = {
  bodyBytes: 1024 * 1024,
  /** Parsing cannot be done in slices, and takes time for each of them. */
  valuesPerBody: 150_000,
  /** Of any request but a push. */
  shortBodyBytes: 16 * 1024,
  /** Of one household's pushes that are not yet answered, and its syncs that are not yet read. */
  bytesUnderWay: 20 * 1024 * 1024,
  /** In one record, however they are nested. Validation takes time for each of them. */
  valuesPerRecord: 12_000,
  recordsPerCommit: 100,
  changesErasedAtOnce: 100,
  /** Of a deleted household's latest changes, whose cursors are still known to be this server's. */
  marksKeptOfDeleted: 1000,
  entriesPerPage: 4000,
  /** Fewer, since these pages share a slow link with the app's other requests. */
  olderEntriesPerPage: 3000,
  /** That a pet's day is judged by. */
  entriesOfPetAtOnce: 1000,
  pageBytes: 2e6,
  heldSyncsPerPhone: 32,
  /** How far a stamp that a phone reports can be ahead of this clock: about a century. */
  stampLeadMs: 100 * 365 * 86_400_000,
  openInvites: 100,
  /** Of one household. At this many, the ended ones are forgotten early. */
  rememberedInvites: 1000,
  /** In one household, former members included. */
  membersEverJoined: 1000,
  /** Of one kind in one household, deleted ones included. */
  documentsEverMade: 2000,
  /** Placing a household's days takes a look-up for each change, and a formatter for each zone. */
  zoneChanges: 200,
  zonesEverUsed: 50,
  timeVersionsToUpgrade: 50,
  bytesPerDocument: 300e3,
  documentBytes: 3e6,
  /** Of one household. The id of each is kept for good, so that a replay changes nothing. */
  editsEverMade: 50_000,
  /** Of one household's entries. Each revision of an entry counts again. */
  logBytes: 150e6,
};

export const RATE_LIMITS = {
  perPhonePerMinute: 20_000,
  perAddressPerMinute: 6000,
  /** For each address. 0 closes the server to new households. */
  newHouseholdsPerDay: 200,
  wrongCodes: 20,
  wrongCodeMinutes: 15,
};
