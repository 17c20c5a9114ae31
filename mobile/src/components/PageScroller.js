import { createContext, useCallback, useRef } from "react";
import { ScrollView } from "react-native";
import { space } from "../theme/index.js";

/** A field calls this with its frame as it gains focus, and with null as it loses it. */
export const FocusReport = createContext(() => {});

/** A page's scrolling part. When the keyboard shrinks it, it keeps the focused field in sight. */
export function PageScroller(props) {
  const scroller = useRef(null);
  const field = useRef(null);
  const offset = useRef(0);

  function revealField({ nativeEvent: { layout } }) {
    const content = scroller.current?.getInnerViewRef();
    if (!content) return;
    field.current?.measureLayout(content, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.md - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <FocusReport value={useCallback((frame) => (field.current = frame), [])}>
      <ScrollView
        {...props}
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        onLayout={revealField}
      />
    </FocusReport>
  );
}
