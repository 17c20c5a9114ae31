import { ScrollView, StyleSheet, View } from "react-native";
import { space } from "../theme/index.js";

/** Chips on one line that scrolls past the page's gutters or, with `wrap`, on several lines. */
export function ChipRow({ wrap, children }) {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  line: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
});
