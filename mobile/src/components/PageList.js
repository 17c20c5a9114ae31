import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { space } from "../theme/index.js";
import { useBottomSpace } from "./useBottomSpace.js";

// These lists are re-sorted and filtered; holding one row in place would scroll past the best ones.
const NO_ANCHOR = { disabled: true };

/** A long list with the page's gutters. It takes FlashList's props. */
export function PageList(props) {
  const paddingBottom = useBottomSpace();
  const gutters = useMemo(() => ({ paddingHorizontal: space.md, paddingBottom }), [paddingBottom]);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={gutters}
      {...props}
    />
  );
}
