import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { CheckRow } from "../../components/CheckRow.js";
import { Page } from "../../components/Page.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { addToPantry } from "../../state/pantry.js";

export function DetectedFoods({ foods, onRetake }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(() => foods.filter((food) => !food.isOwned));
  const toggle = (tapped) =>
    setChosen(foods.filter((food) => chosen.includes(food) !== (food === tapped)));

  async function confirm() {
    if (await addToPantry(chosen, "photo")) navigation.popTo("Pantry");
  }

  const count = chosen.length;
  return (
    <Page
      title={t("snap.title")}
      footer={
        <Button label={t("snap.confirm", { count })} disabled={count === 0} onPress={confirm} />
      }
    >
      <Section title={t("snap.found")}>
        <Text tone="quiet">{t("snap.checkThem")}</Text>
        <Card>
          {foods.map((food) => (
            <CheckRow
              key={food.pantryKey}
              checked={chosen.includes(food)}
              onPress={() => toggle(food)}
            >
              <Text variant="strong">{food.name}</Text>
              {food.isOwned && (
                <Text variant="small" tone="quiet">
                  {t("snap.owned")}
                </Text>
              )}
            </CheckRow>
          ))}
        </Card>
      </Section>
      <Button kind="link" icon="camera" label={t("snap.retake")} onPress={onRetake} />
    </Page>
  );
}
