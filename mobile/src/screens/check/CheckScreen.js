import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { LabelCheck } from "./LabelCheck.js";
import { SearchCheck } from "./SearchCheck.js";

const MODES = ["search", "label"];

/** Other screens set its `mode` parameter, and the scanner sends each `scan` as a new object. */
export function CheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { mode = "search", scan } = route.params ?? {};
  const [typed, setTyped] = useState({ text: "" });
  const [label, setLabel] = useState("");
  const search = scan && typed.after !== scan ? scan.barcode : typed.text;
  return (
    <Page title={t("check.title")} showsDiet>
      <Segments
        label={t("check.mode")}
        options={MODES.map((value) => ({ value, label: t(`check.modes.${value}`) }))}
        value={mode}
        onChange={(value) => navigation.setParams({ mode: value })}
      />
      {mode === "search" ? (
        <SearchCheck text={search} onChangeText={(text) => setTyped({ text, after: scan })} />
      ) : (
        <LabelCheck text={label} onChangeText={setLabel} />
      )}
    </Page>
  );
}
