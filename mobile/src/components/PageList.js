import { FlashList } from "@shopify/flash-list";
import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from "react";
import { space } from "../theme/index.js";
import { useIsFirstFrame } from "./AfterFirstFrame.js";
import { resyncScroll } from "./resyncScroll";
import { useBottomSpace } from "./useBottomSpace.js";

// These lists are re-sorted and filtered; holding one row in place would scroll past the best ones.
const NO_ANCHOR = { disabled: true };
// How far past the screen rows are drawn. The default doubles the work of each change.
const DRAW_DISTANCE = 120;
const NO_ROWS = { data: [], ListEmptyComponent: null, ListFooterComponent: null };

/** A long list with the page's gutters. It takes FlashList's props. */
export function PageList({ ref, ...props }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  // This also runs each time that a covered screen shows again.
  useLayoutEffect(() => resyncScroll(list.current), []);
  const isFirstFrame = useIsFirstFrame();
  const paddingBottom = useBottomSpace();
  const gutters = useMemo(() => ({ paddingHorizontal: space.md, paddingBottom }), [paddingBottom]);
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={gutters}
      {...props}
      {...(isFirstFrame && NO_ROWS)}
    />
  );
}
