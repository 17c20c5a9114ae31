import { MAX_EXPORT_MEGABYTES, readExport, writeExport } from "@companion/core/backup";
import { formatISO } from "date-fns/formatISO";
import { t } from "i18next";
import { describeDairySetting, describeLevel } from "../i18n/dietWording.js";
import { offerFile, pickFile } from "../services/files";
import { confirmLoss } from "./dialog.js";
import { rescheduleReminders } from "./reminders.js";
import { replaceRows } from "./replaceRows.js";
import { collections, settings } from "./storedData.js";
import { showToast } from "./toast.js";

export async function exportData() {
  const now = new Date();
  const rows = Object.fromEntries(
    Object.entries(collections).map(([name, collection]) => [name, collection.items()]),
  );
  const text = writeExport(
    { profile: settings.profile.value(), importsSaved: settings.imports.value().saved, rows },
    now,
  );
  const name = `gluten-free-companion-${formatISO(now, { representation: "date" })}.json`;
  await offerFile(name, text).catch(() =>
    showToast(t("settings.export.failed"), { isError: true }),
  );
}

async function readPickedExport() {
  const file = await pickFile();
  if (!file) return {};
  if (file.size > MAX_EXPORT_MEGABYTES * 1e6)
    return { fault: { code: "too_large", limit: MAX_EXPORT_MEGABYTES } };
  return readExport(await file.text());
}

/** Replaces the user's data with an export that they pick. Resolves to the file's fault, if any. */
export async function restoreData() {
  const { data, fault } = await readPickedExport().catch(() => ({ fault: { code: "unreadable" } }));
  if (!data) return fault;
  const { exportedAt, profile, importsSaved, rows } = data;
  const isAgreed = await confirmLoss("settings.restore", {
    date: new Date(exportedAt),
    level: describeLevel(profile),
    dairy: describeDairySetting(profile).toLowerCase(),
  });
  if (!isAgreed || !(await replaceRows(rows)) || !(await settings.profile.update(profile))) return;
  // An old export doesn't hand back free imports.
  await settings.imports.update({ saved: Math.max(importsSaved, settings.imports.value().saved) });
  showToast(t("settings.restore.done"));
  await rescheduleReminders();
}
