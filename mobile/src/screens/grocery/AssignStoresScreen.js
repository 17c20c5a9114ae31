import { groupGroceries } from "@companion/core/grocery";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { Page } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { assignStore, assignTheRest, groceryItems } from "../../state/groceries.js";
import { useStores } from "../../state/stores.js";
import { space } from "../../theme/index.js";
import { GroceryText } from "./GroceryText.js";
import { GroupedList } from "./GroupedList.js";
import { StoresScreen } from "./StoresScreen.js";

/** One tap for each row, or one for all that are left. Rows stay put while they are assigned. */
export function AssignStoresScreen({ navigation }) {
  const { t } = useTranslation();
  const rows = groceryItems.useItems();
  const stores = useStores();
  const rest = rows.filter((row) => stores.every(({ id }) => id !== row.storeId));
  const renderEntry = useCallback(
    (entry) => <StoreChoice entry={entry} stores={stores} />,
    [stores],
  );
  if (stores.length === 0) return <StoresScreen navigation={navigation} />;

  const footer = rest.length ? (
    <>
      <Text variant="label" aria-live="polite">
        {t("grocery.assign.rest", { count: rest.length })}
      </Text>
      <ChipRow>
        {stores.map(({ id, name }) => (
          <Chip
            key={id}
            icon="store"
            label={name}
            name={t("grocery.assign.restAt", { store: name })}
            onPress={() => assignTheRest(rest, { id, name })}
          />
        ))}
      </ChipRow>
    </>
  ) : (
    <Button label={t("common.done")} onPress={() => navigation.goBack()} />
  );
  return (
    <Page title={t("grocery.assign.title")} holdsList footer={footer}>
      <GroupedList
        groups={groupGroceries(rows, "store")}
        restTitle={t("grocery.assign.hint")}
        renderEntry={renderEntry}
      />
    </Page>
  );
}

const StoreChoice = memo(function StoreChoice({ entry, stores }) {
  const { t } = useTranslation();
  const { row } = entry;
  return (
    <Card flush role="radiogroup" aria-label={row.name} style={styles.card}>
      <GroceryText entry={entry} />
      <ChipRow wrap>
        {stores.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            name={t("grocery.assign.oneAt", { name: row.name, store: name })}
            checked={id === row.storeId}
            onPress={() => assignStore([row.id], id === row.storeId ? null : id)}
          />
        ))}
      </ChipRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, paddingHorizontal: space.gap, paddingVertical: space.sm },
});
