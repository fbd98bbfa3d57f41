import { randomUUID } from "node:crypto";
import { distinctNames, spellingOf } from "@pet-feeding-log/rules/household";
import { findReasonToAsk } from "@pet-feeding-log/rules/meals/guard";
import { judgeDay, lastFeedingOf } from "@pet-feeding-log/rules/meals/status";
import { compareCodes } from "@pet-feeding-log/rules/order";
import { CLOCK_TOLERANCE_MS, trueTimeOf } from "@pet-feeding-log/rules/schedule/clock";
import { createCalendar } from "@pet-feeding-log/rules/time/calendar";
import { toIso } from "@pet-feeding-log/rules/time/dates";
import { invalid, Refusal } from "../../errors/refusal.js";
import { applyEntry } from "../sync/pushService.js";
import { readRecentOfPet } from "../sync/recentEntries.js";
import { mapInSlices } from "../turns.js";

/** The pets that Today shows, in its order. */
const activePets = (draft) =>
  draft
    .list("pets")
    .filter((pet) => !pet.deletedAt && !pet.archivedAt)
    .sort((a, b) => compareCodes(a.createdAt, b.createdAt) || compareCodes(a.id, b.id));

function findPet(draft, idOrName) {
  const pets = activePets(draft);
  const isMeant = (pet) => [pet.id, spellingOf(pet.name)].includes(spellingOf(idOrName));
  const matches = idOrName ? pets.filter(isMeant) : pets;
  if (matches.length === 1) return matches[0];

  const names = pets.map((pet) => pet.name).join(", ");
  if (matches.length === 0) {
    const message = names ? `No such pet. The pets are: ${names}` : "The household has no pet";
    throw new Refusal("unknown_pet", { field: "pet", message });
  }
  throw invalid("pet", idOrName ? "Two pets have that name. Use the id" : `Name a pet: ${names}`);
}

const feederOf = (draft, event) =>
  event.fedBy ?? distinctNames(draft.list("members")).get(event.memberId);

/** The guard's question, as the app would ask it. */
function questionFor(draft, { type, event, meal, nextDueDate }, { at, calendar }) {
  if (type === "feeder") return `The feeder gives ${meal.label} at ${meal.timeOfDay}. Log anyway?`;
  const name = feederOf(draft, event);
  const nextDue = nextDueDate ? ` The next is due on ${nextDueDate}.` : "";
  if (type === "skipped") {
    return `Skipped by ${name}${event.note && ` (${event.note})`}.${nextDue} Log anyway?`;
  }
  const { date, time } = calendar.wallClockOf(trueTimeOf(event));
  const day = date === calendar.dateOf(at) ? "" : ` on ${date}`;
  return `Already fed by ${name} at ${time}${day}.${nextDue} Log again?`;
}

/** It runs under the household's lock, so of presses that arrive together only one is logged. */
async function feed(draft, { memberId, button }, request) {
  const pet = findPet(draft, request.pet);
  const at = request.at ? Date.parse(request.at) : draft.now;
  if (at > draft.now + CLOCK_TOLERANCE_MS) {
    throw invalid("at", "That time is still in the future. Check its zone, or leave it out");
  }
  const { events } = await readRecentOfPet(draft, pet, at);
  if (!request.force) {
    const calendar = createCalendar(draft.household);
    const reason = findReasonToAsk({ pet, events, at, calendar, byFeeder: Boolean(button) });
    if (reason) {
      throw new Refusal("already_fed", { message: questionFor(draft, reason, { at, calendar }) });
    }
  }

  const record = {
    id: randomUUID(),
    petId: pet.id,
    kind: "fed",
    fedAt: toIso(at),
    note: "",
    revision: 0,
    ...(button && { buttonId: button.id, fedBy: button.name }),
  };
  return applyEntry(draft, { collection: "events", memberId, record, events });
}

async function statusOf(draft, pet) {
  const { now } = draft;
  const calendar = createCalendar(draft.household);
  const { events } = await readRecentOfPet(draft, pet, now);
  const last = lastFeedingOf(events, now);
  const meals = judgeDay({ pet, date: calendar.dateOf(now), events, now, calendar });
  return {
    id: pet.id,
    name: pet.name,
    lastFedAt: last ? last.fedAt : null,
    lastFedBy: last ? feederOf(draft, last) : null,
    meals: meals.map(({ label, at, status }) => ({
      label,
      at: toIso(at),
      status: status === "away" ? "untracked" : status,
    })),
  };
}

async function readStatus(draft) {
  return { pets: await mapInSlices(activePets(draft), (pet) => statusOf(draft, pet)) };
}

/** Logging and reading for buttons, feeders and dashboards, by the same rules as the app. */
export function createFeedService({ store }) {
  return {
    feed: (caller, request) => store.changeAs(caller, (draft) => feed(draft, caller, request)),
    status: (caller) => store.readAs(caller, readStatus),
  };
}
