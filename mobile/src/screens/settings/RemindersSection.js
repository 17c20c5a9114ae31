import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { Section } from "../../components/Section.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { profileSetting } from "../../state/profile.js";
import {
  canRemind,
  openNotificationSettings,
  setReminder,
  useReminders,
} from "../../state/reminders.js";

export function RemindersSection() {
  const { t } = useTranslation();
  return (
    <Section minor title={t("settings.reminders.title")}>
      <MenuGroup>
        <ReminderSwitch kind="sundayReminder" icon="calendar" />
        <ReminderSwitch kind="checkInReminder" icon="bell" />
      </MenuGroup>
    </Section>
  );
}

function ReminderSwitch({ kind, icon }) {
  const { t } = useTranslation();
  const isWanted = profileSetting.useValue((profile) => profile[kind]);
  const { isAllowed, wasRefused } = useReminders();
  // Android reports "denied" before it has ever asked, which must not read as a refusal.
  const isBlocked = !isAllowed && (wasRefused || isWanted);
  const detail = !canRemind ? "unavailable" : isBlocked ? "blocked" : `${kind}.detail`;
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.reminders.${kind}.label`)}
      detail={t(`settings.reminders.${detail}`)}
      value={isWanted && canRemind && !isBlocked}
      disabled={!canRemind}
      onChange={(isOn) => (isBlocked ? openNotificationSettings() : setReminder(kind, isOn))}
    />
  );
}
