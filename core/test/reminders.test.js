import assert from "node:assert/strict";
import { test } from "node:test";
import { plannedReminders } from "../src/index.js";

function planned(zone, profile, now) {
  process.env.TZ = zone;
  return plannedReminders(profile, new Date(now)).map(({ at }) => at.toISOString().slice(0, 16));
}

const SUNDAYS = [
  ["America/New_York", "2027-03-05T12:00Z", ["2027-03-07T15:00", "2027-03-14T14:00"]],
  ["America/New_York", "2027-10-29T12:00Z", ["2027-10-31T14:00", "2027-11-07T15:00"]],
  ["Europe/London", "2027-03-19T12:00Z", ["2027-03-21T10:00", "2027-03-28T09:00"]],
  ["Europe/London", "2027-10-22T12:00Z", ["2027-10-24T09:00", "2027-10-31T10:00"]],
  ["Europe/London", "2027-03-28T00:30Z", ["2027-03-28T09:00", "2027-04-04T09:00"]],
  ["Europe/London", "2027-10-31T10:00Z", ["2027-11-07T10:00", "2027-11-14T10:00"]],
];

for (const [zone, now, expected] of SUNDAYS) {
  test(`Sundays are at 10:00 local time in ${zone} after ${now}`, () => {
    assert.deepEqual(planned(zone, { sundayReminder: true }, now).slice(0, 2), expected);
  });
}

for (const [zone, lastActiveAt, expected] of [
  ["America/New_York", "2027-03-10T18:00Z", "2027-03-17T18:01"],
  ["Europe/London", "2027-10-27T18:00Z", "2027-11-03T18:01"],
]) {
  test(`the check-in comes once, just over 7 days on, across a clock change in ${zone}`, () => {
    const profile = { checkInReminder: true, lastActiveAt };
    assert.deepEqual(planned(zone, profile, lastActiveAt), [expected]);
    assert.deepEqual(planned(zone, profile, `${expected}Z`), []);
  });
}

test("nothing is planned unless it is turned on", () => {
  assert.deepEqual(planned("UTC", {}, "2027-01-01T00:00Z"), []);
});
