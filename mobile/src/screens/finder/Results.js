import { memo, useCallback, useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AfterFirstFrame } from "../../components/AfterFirstFrame.js";
import { Stack } from "../../components/Layout.js";
import { PageList } from "../../components/PageList.js";
import { Text } from "../../components/Text.js";
import { space } from "../../theme/index.js";
import { ChoiceStrip } from "./ChoiceStrip.js";
import { MatchCard } from "./MatchCard.js";
import { NoMatches } from "./NoMatches.js";

const STRIPS = [["time"], ["difficulty", "pantry", "saved"]];

/** The list, under its filters. `link` sits beside the count, and `Extra` above the first recipe. */
export const Results = memo(function Results({
  search,
  filters,
  fixedFilters,
  link,
  Extra,
  onChange,
}) {
  const { t } = useTranslation();
  const list = useRef(null);
  const shownFilters = useRef(filters);
  const { index, query, results, counts } = search;
  const { profile, pantry } = query;

  useLayoutEffect(() => {
    // This also runs on coming back from a recipe, when the list must stay where it was.
    if (shownFilters.current !== filters)
      list.current.scrollToOffset({ offset: 0, animated: false });
    shownFilters.current = filters;
  }, [filters]);

  const renderResult = useCallback(
    ({ item }) => <MatchCard {...item} profile={profile} pantry={pantry} />,
    [profile, pantry],
  );

  const bar = (
    <View>
      <Stack gap="sm">
        {STRIPS.map((groups) => (
          <ChoiceStrip key={groups[0]} groups={groups} />
        ))}
      </Stack>
      <View style={styles.summary}>
        <Text variant="small" tone="quiet" aria-live="polite" fill>
          <Text variant="emphasis">{t("recipes.count", { count: counts.total })}</Text>
          {counts.hiddenByProfile > 0 &&
            ` · ${t("finder.hidden", { count: counts.hiddenByProfile })}`}
        </Text>
        {link}
      </View>
      <AfterFirstFrame>
        {Extra && results.length > 0 && <Extra index={index} query={query} />}
      </AfterFirstFrame>
    </View>
  );

  return (
    <PageList
      ref={list}
      data={results}
      renderItem={renderResult}
      ListHeaderComponent={bar}
      ListEmptyComponent={
        <NoMatches index={index} query={query} fixedFilters={fixedFilters} onChange={onChange} />
      }
    />
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", marginRight: -space.md },
});
