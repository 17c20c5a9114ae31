import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { Row, Stack } from "../../components/Layout.js";
import { Section } from "../../components/Section.js";
import { Sheet } from "../../components/Sheet.js";
import { ChoiceGroup } from "./ChoiceGroup.js";

// What the bar has no room for comes first.
const GROUPS = ["sort", "meal", "saved", "time", "difficulty", "pantry"];

export function FilterSheet({ total, onReset, onClose }) {
  const { t } = useTranslation();
  const footer = (
    <Row>
      <Button kind="link" label={t("finder.reset")} onPress={onReset} />
      <Stack fill>
        <Button label={t("finder.show", { count: total })} onPress={onClose} />
      </Stack>
    </Row>
  );
  return (
    <Sheet title={t("finder.filterAndSort")} footer={footer} onClose={onClose}>
      {GROUPS.map((group) => (
        <Section key={group} minor title={t(`finder.groups.${group}`)}>
          <ChipRow wrap>
            <ChoiceGroup group={group} Control={Chip} />
          </ChipRow>
        </Section>
      ))}
    </Sheet>
  );
}
