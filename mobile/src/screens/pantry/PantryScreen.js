import { FOOD_CATEGORIES } from "@companion/core/foods";
import { advisePantryItem, searchPantry } from "@companion/core/pantry";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Chip } from "../../components/Chip.js";
import { ChipRow } from "../../components/ChipRow.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Stack } from "../../components/Layout.js";
import { ListHeading } from "../../components/ListHeading.js";
import { Page } from "../../components/Page.js";
import { PageList } from "../../components/PageList.js";
import { SearchField } from "../../components/SearchField.js";
import { pantry } from "../../state/pantry.js";
import { useProfile } from "../../state/profile.js";
import { space } from "../../theme/index.js";
import { SnapButton } from "../snap/SnapButton.js";
import { PantryEntry } from "./PantryEntry.js";
import { PantryRow } from "./PantryRow.js";

const FITS_WITHOUT_SEARCH = 5;

function withShelfHeadings(items) {
  const sorted = [...items].sort((a, b) => a.name.localeCompare(b.name));
  return FOOD_CATEGORIES.flatMap((category) => {
    const shelf = sorted.filter((item) => (item.category ?? "other") === category);
    return shelf.length ? [{ id: category, isHeading: true }, ...shelf] : [];
  });
}

function needsALook(item, profile) {
  const { conflicts, questions } = advisePantryItem(item, profile);
  return conflicts.length + questions.length > 0;
}

const renderRow = ({ item }) =>
  item.isHeading ? <ShelfHeading category={item.id} /> : <PantryRow item={item} />;

function ShelfHeading({ category }) {
  const { t } = useTranslation();
  return <ListHeading title={t(`pantry.categories.${category}`)} />;
}

export function PantryScreen({ navigation }) {
  const { t } = useTranslation();
  const items = pantry.useItems();
  const [search, setSearch] = useState("");
  const [wantsFlagged, setWantsFlagged] = useState(false);
  const profile = useProfile();
  const flagged = useMemo(
    () => items.filter((item) => needsALook(item, profile)),
    [items, profile],
  );
  if (wantsFlagged && flagged.length === 0) setWantsFlagged(false);
  const shown = wantsFlagged ? flagged : items;
  const rows = useMemo(() => withShelfHeadings(searchPantry(shown, search)), [shown, search]);
  const emptyKind = items.length ? "noMatch" : "empty";
  const head = (
    <Stack gap="sm" style={styles.head}>
      <PantryEntry />
      <SnapButton />
      {(items.length > FITS_WITHOUT_SEARCH || search !== "") && (
        <SearchField label={t("pantry.search")} value={search} onChangeText={setSearch} />
      )}
      {flagged.length > 0 && (
        <ChipRow wrap>
          <Chip
            role="checkbox"
            icon="triangle-alert"
            tone="amber"
            label={t("pantry.flagged", { count: flagged.length })}
            checked={wantsFlagged}
            onPress={() => setWantsFlagged(!wantsFlagged)}
          />
        </ChipRow>
      )}
    </Stack>
  );
  const footer = items.length > 0 && (
    <Button
      icon="cooking-pot"
      label={t("finder.whatCanIMake")}
      onPress={() => navigation.navigate("WhatCanIMake", undefined, { pop: true })}
    />
  );
  return (
    <Page title={t("pantry.title")} showsDiet holdsList footer={footer}>
      <PageList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.isHeading ? "heading" : "item")}
        ListHeaderComponent={head}
        ListEmptyComponent={
          <EmptyNotice
            icon="refrigerator"
            title={t(`pantry.${emptyKind}.title`)}
            text={t(`pantry.${emptyKind}.text`)}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: space.md } });
