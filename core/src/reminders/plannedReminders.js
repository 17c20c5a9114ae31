import { addMinutes } from "date-fns/addMinutes";
import { addWeeks } from "date-fns/addWeeks";
import { setHours } from "date-fns/setHours";
import { startOfWeek } from "date-fns/startOfWeek";

const SUNDAY_HOUR = 10;
// Half a year, and well under the 50 pending reminders that Android allows.
const SUNDAYS_AHEAD = 26;
const MINUTES_AWAY = 7 * 24 * 60 + 1;

// Each is its own date, because a weekly repeat drifts by an hour when the clocks change.
function comingSundays(now) {
  const thisWeeks = setHours(startOfWeek(now, { weekStartsOn: 0 }), SUNDAY_HOUR);
  const passed = thisWeeks > addMinutes(now, 1) ? 0 : 1;
  return Array.from({ length: SUNDAYS_AHEAD }, (_, week) => addWeeks(thisWeeks, passed + week));
}

/**
 * The reminders that a profile wants after `now`, in the device's time zone.
 * @returns {{ kind: "sundayReminder" | "checkInReminder", at: Date }[]}
 */
export function plannedReminders(profile, now) {
  const dates = {
    checkInReminder: [addMinutes(profile.lastActiveAt ?? now, MINUTES_AWAY)],
    sundayReminder: comingSundays(now),
  };
  return Object.keys(dates)
    .filter((kind) => profile[kind])
    .flatMap((kind) => dates[kind].map((at) => ({ kind, at })))
    .filter(({ at }) => at > now);
}
