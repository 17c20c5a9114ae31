import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.js";
import { Segments } from "../../components/Segments.js";
import { LabelCheck } from "./LabelCheck.js";
import { SearchCheck } from "./SearchCheck.js";

const MODES = ["search", "label"];

/** Each new `start` parameter sets some of `mode`, `search` and `label`, as after a scan. */
export function CheckScreen({ route }) {
  const { t } = useTranslation();
  const [form, setForm] = useState({ mode: "search", search: "", label: "" });
  const start = route.params?.start;
  if (start && start !== form.start) setForm({ ...form, ...start, start });
  const set = (field) => (value) => setForm({ ...form, [field]: value });
  return (
    <Page title={t("check.title")} showsDiet>
      <Segments
        label={t("check.mode")}
        options={MODES.map((value) => ({ value, label: t(`check.modes.${value}`) }))}
        value={form.mode}
        onChange={set("mode")}
      />
      {form.mode === "search" ? (
        <SearchCheck text={form.search} onChangeText={set("search")} />
      ) : (
        <LabelCheck text={form.label} onChangeText={set("label")} />
      )}
    </Page>
  );
}
