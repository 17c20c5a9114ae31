import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Notice } from "../../components/Notice.js";
import { Section } from "../../components/Section.js";
import { exportData, restoreData } from "../../state/backup.js";
import { deleteAllData } from "../../state/deleteAllData.js";

export function DataSection() {
  const { t } = useTranslation();
  const [fault, setFault] = useState(null);
  return (
    <Section minor title={t("settings.data")}>
      {fault && (
        <Notice
          role="alert"
          tone="red"
          icon="triangle-alert"
          title={t("settings.restore.failed")}
          text={t(`settings.restore.faults.${fault.code}`, fault)}
        />
      )}
      <MenuGroup>
        <MenuRow
          icon="download"
          label={t("settings.export.label")}
          detail={t("settings.export.detail")}
          onPress={exportData}
        />
        <MenuRow
          icon="upload"
          label={t("settings.restore.label")}
          onPress={() => restoreData().then(setFault)}
        />
        <MenuRow
          icon="trash"
          tone="red"
          label={t("settings.deleteAll.label")}
          onPress={deleteAllData}
        />
      </MenuGroup>
    </Section>
  );
}
