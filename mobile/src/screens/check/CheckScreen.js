import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { LabelCheck } from "./LabelCheck.js";
import { SearchCheck } from "./SearchCheck.js";

const MODES = ["search", "label"];

/** The mode is a route parameter, so that a product that wasn't found can lead to "label". */
export function CheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [label, setLabel] = useState("");
  const mode = route.params?.mode ?? "search";
  return (
    <Page title={t("check.title")} showsDiet>
      <Segments
        label={t("check.mode")}
        options={MODES.map((value) => ({ value, label: t(`check.modes.${value}`) }))}
        value={mode}
        onChange={(value) => navigation.setParams({ mode: value })}
      />
      {mode === "search" ? (
        <SearchCheck text={search} onChangeText={setSearch} />
      ) : (
        <LabelCheck text={label} onChangeText={setLabel} />
      )}
    </Page>
  );
}
