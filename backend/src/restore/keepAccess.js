import { householdTable } from "../repositories/householdTable.js";
import { eraseHousehold } from "../services/households/householdService.js";
import { createHouseholdStore } from "../services/households/householdStore.js";

// A backup knows nothing of the removals, recoveries and sign-outs that followed it. So who has
// access is taken from the data that the backup replaces, and only the pets and the log go back.

const allRows = (db, table, householdId) =>
  householdTable(table).select(db, householdId).selectAll().execute();

/** Uses only what every format has, since the replaced data is read as it is. */
async function readAccess(db, householdId) {
  const head = await db
    .selectFrom("households")
    .select(["seq", "mark", "deleted_at as deletedAt"])
    .where("id", "=", householdId)
    .executeTakeFirst();
  if (!head) return null;

  const members = await householdTable("documents")
    .select(db, householdId)
    .select("body")
    .where("collection", "=", "members")
    .execute();
  return {
    head,
    members: members.map(({ body }) => JSON.parse(body)),
    sessions: await allRows(db, "sessions", householdId),
    recovery_keys: await allRows(db, "recovery_keys", householdId),
    invites: await allRows(db, "invites", householdId),
  };
}

/** Whether the backup has gone on from this commit, as when it replaces a stale standby. */
async function isLaterThan({ db, id }, { seq, mark }) {
  const [first, next] = await householdTable("commits")
    .select(db, id)
    .select("mark")
    .where("seq", ">=", seq)
    .orderBy("seq")
    .limit(2)
    .execute();
  return first?.mark === mark && Boolean(next);
}

async function replaceRows({ db, id }, table, rows, memberId) {
  const deletion = householdTable(table).delete(db, id);
  await (memberId ? deletion.where("member_id", "=", memberId) : deletion).execute();
  for (const row of rows) await householdTable(table).insert(db, id, row).execute();
}

async function applyAccess(draft, access) {
  if (access.head.deletedAt) return eraseHousehold(draft);
  if (await isLaterThan(draft, access.head)) return;

  for (const member of access.members) {
    const held = draft.get("members", member.id);
    if (held?.removedAt) continue;
    if (JSON.stringify(held) !== JSON.stringify(member)) draft.putDocument("members", member);
    for (const table of ["sessions", "recovery_keys"]) {
      const own = access[table].filter((row) => row.member_id === member.id);
      await replaceRows(draft, table, own, member.id);
    }
  }
  await replaceRows(draft, "invites", access.invites);
  draft.accessChanged = true;
}

/**
 * Gives each household of the `restored` database the members, devices, buttons, keys and invites
 * that it has in `replaced`, a Kysely. Resolves to the number of households that could not be read.
 */
export async function keepAccess(restored, replaced) {
  const store = createHouseholdStore({ database: restored, now: Date.now });
  const households = await restored.db
    .selectFrom("households")
    .select("id")
    .where("deleted_at", "is", null)
    .execute();

  let unreadable = 0;
  for (const { id } of households) {
    // Damage is the usual reason for a restore, and must not stop it.
    const access = await readAccess(replaced, id).catch(() => void (unreadable += 1));
    if (access) await store.changeForRestore(id, (draft) => applyAccess(draft, access));
  }
  return unreadable;
}
