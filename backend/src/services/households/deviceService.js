import { DEVICE_CODE_LENGTH } from "@pet-feeding-log/rules/input/codes";
import { LIMITS } from "@pet-feeding-log/rules/limits";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { Refusal } from "../../errors/refusal.js";
import * as invites from "../../repositories/inviteRepository.js";
import * as recoveryKeys from "../../repositories/recoveryKeyRepository.js";
import * as sessions from "../../repositories/sessionRepository.js";
import { hashOf } from "../secrets.js";
import { endInvites, expiredCode, issueCode, redeemCode, unknownCode } from "./inviteService.js";
import { signOut } from "./sessionService.js";

const LINK_LIFETIME_MS = LIMITS.deviceLinkMinutes * 60_000;

async function assertRoomForDevice(draft, memberId) {
  const devices = await sessions.findDevices(draft.db, draft.id, memberId);
  if (devices.length < LIMITS.devicesPerMember) return;
  const message = `A member can have ${LIMITS.devicesPerMember} devices. Sign one out first.`;
  throw new Refusal("limit_reached", { message });
}

async function createLink(draft, { memberId }) {
  await assertRoomForDevice(draft, memberId);
  const link = { createdBy: memberId, deviceOf: memberId, expiresAt: draft.now + LINK_LIFETIME_MS };
  return issueCode(draft, DEVICE_CODE_LENGTH, link);
}

function addDevice(draft, request) {
  return redeemCode(draft, request, async ({ deviceOf, usedCount }) => {
    if (usedCount > 0) throw expiredCode();
    await assertRoomForDevice(draft, deviceOf);
    return deviceOf;
  });
}

/** Another device may be lost, so the invites and any key that it was shown end with it. */
async function signOutDevice(draft, caller, id) {
  const { memberId } = caller;
  const devices = await sessions.findDevices(draft.db, draft.id, memberId);
  if (!devices.some(({ tokenHash }) => tokenHash === id)) throw new Refusal("unknown_device");
  await signOut(draft, id);
  if (id === caller.tokenHash) return;

  await endInvites(draft);
  const key = await recoveryKeys.findOfMember(draft.db, draft.id, memberId);
  // A key from version 0.1 names no session. It was shown on the member's first device.
  if (key && (key.tokenHash ?? devices[0].tokenHash) === id) {
    await recoveryKeys.deleteOfMember(draft.db, draft.id, memberId);
    draft.amend("members", memberId, { recoveryKeyId: null });
  }
}

/** One member on several devices. A device's id is the hash of its token, which opens nothing. */
export function createDeviceService({ database, store }) {
  return {
    createLink: (caller) => store.changeAs(caller, (draft) => createLink(draft, caller)),

    /** Wrong codes are not counted, since a link's is far too long to guess in its few minutes. */
    async add(request) {
      const link = await invites.findByCode(database.db, hashOf(request.code));
      if (!link?.deviceOf) throw unknownCode();
      return store.changeAsNewcomer(link.householdId, (draft) => addDevice(draft, request));
    },

    async list(caller) {
      await store.admit(caller);
      const found = await sessions.findDevices(database.db, caller.householdId, caller.memberId);
      return found.map(({ tokenHash, name, issuedAt }) => ({
        id: tokenHash,
        name,
        addedAt: toIso(issuedAt),
        isThisDevice: tokenHash === caller.tokenHash,
      }));
    },

    signOut: (caller, id) => store.changeAs(caller, (draft) => signOutDevice(draft, caller, id)),
  };
}
