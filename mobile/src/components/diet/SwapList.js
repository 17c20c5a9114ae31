import { swapsFor } from "@companion/core/diet/swaps";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { Card } from "../Card.js";
import { Stack } from "../Layout.js";
import { Text } from "../Text.js";

/** What to use in place of a food, by the job that it does. Nothing when it needs no swap. */
export function SwapList({ name }) {
  const { t } = useTranslation();
  const swaps = swapsFor(name, useProfile());
  if (swaps.length === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t("diet.swaps.title", { name })}
      </Text>
      {swaps.map((swap) => (
        <Swap key={`${swap.role} ${swap.name}`} swap={swap} />
      ))}
    </Card>
  );
}

function Swap({ swap }) {
  const { t } = useTranslation();
  const details = [
    swap.note,
    ...swap.brings.map((allergen) => t(`diet.swaps.brings.${allergen}`)),
  ].filter(Boolean);
  return (
    <Stack gap="none">
      {Boolean(swap.use) && (
        <Text variant="overline" tone="brown">
          {swap.use}
        </Text>
      )}
      <Text variant="strong">{swap.name ?? t("diet.swaps.none")}</Text>
      {details.length > 0 && (
        <Text variant="small" tone="quiet">
          {details.join(" ")}
        </Text>
      )}
    </Stack>
  );
}
