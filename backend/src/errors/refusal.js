/** Every reason for which the server says no: its HTTP status and its usual wording. */
const REASONS = {
  invalid: [400, "The request is not valid"],
  unknown_token: [401, "This phone is not signed in to a household on this server"],
  pet_limit: [402, "Adding another pet needs Pro"],
  pro_required: [402, "This needs Pro"],
  member_removed: [403, "You are no longer a member of this household"],
  household_deleted: [403, "This household has been deleted"],
  server_restored: [403, "The server lacks changes that this phone holds, and has no place for it"],
  server_closed: [403, "This server takes no new households"],
  guest_not_allowed: [403, "A member with a last day cannot do this"],
  button_not_allowed: [403, "A button's token can only log a feeding and read the status"],
  not_author: [403, "Only the member who made this can change it"],
  not_found: [404, "There is nothing at this address"],
  invite_unknown: [404, "Invite not valid. Ask for a new one."],
  recovery_key_unknown: [404, "This recovery key is not valid"],
  unknown_household: [404, "You are not a member of a household with this id"],
  unknown_member: [404, "The household has no such member"],
  unknown_device: [404, "You have no such device"],
  unknown_button: [404, "The household has no such button"],
  unknown_pet: [404, "The household has no such pet"],
  unknown_slot: [404, "There is no such meal slot"],
  unknown_medication: [404, "The household has no such medication"],
  unknown_record: [404, "The server does not hold the record that this edits"],
  post_only: [405, "Nothing was logged. Send this request as a POST"],
  household_exists: [409, "This server already knows that household"],
  household_full: [409, "This household has no room for another member"],
  other_household: [409, "This invite is for another household"],
  last_member: [409, "The last member cannot leave, but can delete the household"],
  not_last_member: [409, "Only the last member can delete the household"],
  not_guest: [409, "Only a member who joined with a last day can have one"],
  recovery_key_replaced: [409, "Another of your devices has replaced this recovery key"],
  already_fed: [409, "Already fed. Log again?"],
  limit_reached: [409, "The household has reached a limit"],
  invite_expired: [410, "Invite not valid. Ask for a new one."],
  too_large: [413, "The request is too large"],
  update_app: [426, "This app is too old for the server. Update the app."],
  update_server: [426, "This server is too old for the app. Update the server."],
  rate_limited: [429, "Too many requests. Try again shortly."],
  server_error: [500, "The server could not finish the request. It is safe to send it again."],
  billing_unavailable: [501, "Purchases are not available on this server"],
  database_unavailable: [503, "The database does not answer"],
};

/** An answer that is meant for the caller, as opposed to a fault. */
export class Refusal extends Error {
  constructor(code, { message, field, retryAfterSeconds, cause } = {}) {
    const [status, usualMessage] = REASONS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { name: "Refusal", status, code, field, retryAfterSeconds });
  }

  toJSON() {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export const invalid = (field, message) => new Refusal("invalid", { field, message });
