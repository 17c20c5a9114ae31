import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PageList } from "../../components/PageList.js";
import { Text } from "../../components/Text.js";
import { useRecipeSearch } from "../../state/useRecipeSearch.js";
import { space } from "../../theme/index.js";
import { ChoiceChips } from "./ChoiceChips.js";
import { activeChoices, filterChoices, NO_FILTERS } from "./filterChoices.js";
import { FilterSheet } from "./FilterSheet.js";
import { MatchCard } from "./MatchCard.js";
import { NoMatches } from "./NoMatches.js";
import { SearchRow } from "./SearchRow.js";

/**
 * The filter bar and its results. `fixedFilters` can't be changed by the user, and `Extra` is
 * shown above the results with the search's `index` and `query`.
 */
export function RecipeFinder({ fixedFilters, link, Extra }) {
  const { t } = useTranslation();
  const list = useRef(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { index, query, results, counts } = useRecipeSearch(
    useMemo(() => ({ ...filters, ...fixedFilters }), [filters, fixedFilters]),
  );
  const choices = filterChoices(filters, counts, fixedFilters);
  const { profile, pantry } = query;

  function change(fields) {
    setFilters((current) => ({ ...current, ...fields }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const renderResult = useCallback(
    ({ item }) => <MatchCard {...item} profile={profile} pantry={pantry} />,
    [profile, pantry],
  );

  const bar = (
    <View>
      <ChoiceChips choices={choices.time} onChange={change} />
      <ChoiceChips
        choices={[...choices.difficulty, ...choices.pantry, ...choices.saved]}
        onChange={change}
      />
      <View style={styles.summary}>
        <Text variant="small" tone="quiet" aria-live="polite" fill>
          <Text variant="emphasis">{t("recipes.count", { count: counts.total })}</Text>
          {counts.hiddenByProfile > 0 &&
            ` · ${t("finder.hidden", { count: counts.hiddenByProfile })}`}
        </Text>
        {link}
      </View>
      {Extra && results.length > 0 && <Extra index={index} query={query} />}
    </View>
  );

  return (
    <>
      <SearchRow
        text={filters.text}
        filterCount={activeChoices(choices).length}
        onChangeText={(text) => change({ text })}
        onOpenFilters={() => setSheetOpen(true)}
      />
      <PageList
        ref={list}
        data={results}
        renderItem={renderResult}
        ListHeaderComponent={bar}
        ListEmptyComponent={
          <NoMatches index={index} query={query} fixedFilters={fixedFilters} onChange={change} />
        }
      />
      {isSheetOpen && (
        <FilterSheet
          choices={choices}
          total={counts.total}
          onChange={change}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", marginRight: -space.md },
});
