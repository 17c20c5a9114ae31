import { groupGroceries } from "@companion/core/grocery";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Stack } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { groceryItems } from "../../state/groceries.js";
import { useStores } from "../../state/stores.js";
import { space } from "../../theme/index.js";
import { GroceryCheck } from "./GroceryCheck.js";
import { GroupedList } from "./GroupedList.js";
import { MoveCheckedButton } from "./MoveCheckedButton.js";
import { useAwakeScreen } from "./useAwakeScreen.js";

const EVERY_STORE = "all";

const renderEntry = (entry) => (
  <Card flush style={styles.card}>
    <GroceryCheck large entry={entry} style={styles.row} />
  </Card>
);

export function ShoppingScreen({ navigation }) {
  useAwakeScreen();
  return <Shopping rows={useDeferredValue(groceryItems.useItems())} navigation={navigation} />;
}

const Shopping = memo(function Shopping({ rows, navigation }) {
  const { t } = useTranslation();
  const groups = groupGroceries(rows, "store", useStores());
  const [storeId, setStoreId] = useState(EVERY_STORE);
  const chosen = groups.find((group) => group.id === storeId);
  const shownRows = chosen ? chosen.entries.map((entry) => entry.row) : rows;
  const countChecked = (some) => some.filter((row) => row.checked).length;

  const banner = groups.length > 1 && (
    <Stack role="radiogroup" aria-label={t("grocery.stores.title")}>
      <ChipRow>
        {[{ id: EVERY_STORE, title: t("grocery.shopping.allStores") }, ...groups].map((group) => (
          <Chip
            key={String(group.id)}
            role="radio"
            label={group.title ?? t("grocery.rest.store")}
            checked={group.id === (chosen ? storeId : EVERY_STORE)}
            onPress={() => setStoreId(group.id)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
  const footer = rows.length > 0 && (
    <>
      <Text variant="label" centred aria-live="polite">
        {t("grocery.shopping.progress", {
          checked: countChecked(shownRows),
          total: shownRows.length,
        })}
      </Text>
      <MoveCheckedButton count={countChecked(rows)} />
    </>
  );
  return (
    <Page title={t("grocery.shopping.title")} showsDiet holdsList banner={banner} footer={footer}>
      <GroupedList
        key={storeId}
        groups={chosen ? [chosen] : groups}
        restTitle={t("grocery.rest.store")}
        renderEntry={renderEntry}
        ListEmptyComponent={
          <EmptyNotice icon="circle-check" title={t("grocery.shopping.empty.title")}>
            <Button label={t("grocery.shopping.empty.back")} onPress={() => navigation.goBack()} />
          </EmptyNotice>
        }
      />
    </Page>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  row: { padding: space.gap },
});
