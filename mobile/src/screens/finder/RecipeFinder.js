import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useRecipeSearch } from "../../state/useRecipeSearch.js";
import { Choices } from "./ChoiceGroup.js";
import { countNarrowing, filterChoices, NO_FILTERS } from "./filterChoices.js";
import { FilterSheet } from "./FilterSheet.js";
import { Results } from "./Results.js";
import { SearchRow } from "./SearchRow.js";

// The words are indexed while the keyboard opens, so that the first keystroke needn't wait.
const KEYBOARD_OPENING_MS = 50;

/** The filter bar and its results. `fixedFilters` can't be changed by the user. */
export function RecipeFinder({ fixedFilters, link, Extra }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const choices = useMemo(() => filterChoices(fixedFilters), [fixedFilters]);
  const change = useCallback((fields) => setFilters((current) => ({ ...current, ...fields })), []);
  // A tap or keystroke paints first, and its results follow. A change of diet is never deferred.
  const applied = useDeferredValue(filters);
  const search = useRecipeSearch(
    useMemo(() => ({ ...applied, ...fixedFilters }), [applied, fixedFilters]),
  );
  return (
    <Choices value={{ choices, filters, counts: search.counts, setFilters }}>
      <SearchRow
        text={filters.text}
        filterCount={countNarrowing(filters)}
        onFocus={() => setTimeout(search.index.text, KEYBOARD_OPENING_MS)}
        onChangeText={(text) => change({ text })}
        onOpenFilters={() => setSheetOpen(true)}
      />
      <Results
        search={search}
        filters={applied}
        fixedFilters={fixedFilters}
        link={link}
        Extra={Extra}
        onChange={change}
      />
      {isSheetOpen && (
        <FilterSheet
          total={search.counts.total}
          onReset={() => setFilters(NO_FILTERS)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Choices>
  );
}
