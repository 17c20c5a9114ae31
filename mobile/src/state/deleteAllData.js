import { deleteTemporaryCopies } from "../services/files";
import { signOut } from "./account.js";
import { confirmLoss } from "./dialog.js";
import { rescheduleReminders } from "./reminders.js";
import { replaceRows } from "./replaceRows.js";
import { settings } from "./storedData.js";

/** Asks, then erases everything but the entitlement. */
export async function deleteAllData() {
  if (!(await confirmLoss("settings.deleteAll"))) return;
  if (!(await replaceRows({})) || !(await signOut())) return;
  await Promise.all(Object.values(settings).map((setting) => setting.reset()));
  await rescheduleReminders();
  deleteTemporaryCopies();
}
