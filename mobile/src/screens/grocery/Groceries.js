import { groupGroceries } from "@companion/core/grocery";
import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Stack } from "../../components/Layout.js";
import { finishChecked, groceryItems } from "../../state/groceries.js";
import { useStores } from "../../state/stores.js";
import { space } from "../../theme/index.js";
import { GroceryEntry } from "./GroceryEntry.js";
import { GroceryRow } from "./GroceryRow.js";
import { GroupedList } from "./GroupedList.js";
import { ListTools } from "./ListTools.js";
import { MoveCheckedButton } from "./MoveCheckedButton.js";

export function Groceries() {
  return <GroceryList rows={useDeferredValue(groceryItems.useItems())} />;
}

const GroceryList = memo(function GroceryList({ rows }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const stores = useStores();
  const [grouping, setGrouping] = useState("store");
  const groups = useMemo(() => groupGroceries(rows, grouping, stores), [grouping, rows, stores]);
  const checkedCount = rows.filter((row) => row.checked).length;
  const renderEntry = useCallback(
    (entry) => <GroceryRow entry={entry} showsRecipes={grouping === "store"} />,
    [grouping],
  );

  const head = (
    <Stack style={styles.block}>
      <GroceryEntry />
      {rows.length > 0 && (
        <ListTools
          grouping={grouping}
          onGroup={setGrouping}
          stores={stores}
          canShare={checkedCount < rows.length}
        />
      )}
    </Stack>
  );
  const foot = (
    <Stack gap="xs" style={styles.block}>
      <MoveCheckedButton kind="quiet" count={checkedCount} />
      <Button
        kind="link"
        label={t("grocery.clearChecked")}
        onPress={() => finishChecked({ toPantry: false })}
      />
    </Stack>
  );
  const empty = (
    <EmptyNotice
      icon="shopping-basket"
      title={t("grocery.empty.title")}
      text={t("grocery.empty.text")}
    >
      <Button
        icon="chef-hat"
        label={t("grocery.empty.browse")}
        onPress={() => navigation.navigate("Recipes")}
      />
    </EmptyNotice>
  );
  return (
    <GroupedList
      groups={groups}
      restTitle={t(`grocery.rest.${grouping}`)}
      renderEntry={renderEntry}
      Action={grouping === "store" && AssignLink}
      ListHeaderComponent={head}
      ListFooterComponent={checkedCount > 0 ? foot : null}
      ListEmptyComponent={empty}
    />
  );
});

function AssignLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      label={t("grocery.assign.title")}
      onPress={() => navigation.navigate("AssignStores")}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.md },
  link: { maxWidth: "60%", paddingHorizontal: space.xs },
});
