import { KeyboardAvoidingView, View } from "react-native";
import { space, themedStyles } from "../theme/index.js";
import { PageScroller } from "./PageScroller.js";
import { TopBar } from "./TopBar.js";
import { useBottomSpace } from "./useBottomSpace.js";

/**
 * The frame of every screen: a bar, content that scrolls clear of the keyboard, a pinned banner and
 * footer. A screen that gives guidance sets `showsDiet`; one with a `PageList` sets `holdsList`.
 */
export function Page({ title, showsDiet, actions, header, banner, footer, holdsList, children }) {
  const styles = useStyles();
  const clearance = { paddingBottom: useBottomSpace() };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header ?? <TopBar title={title} showsDiet={showsDiet} actions={actions} />}
      {banner && <View style={styles.banner}>{banner}</View>}
      {holdsList ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <PageScroller contentContainerStyle={[styles.content, !footer && clearance]}>
          {children}
        </PageScroller>
      )}
      {footer && <View style={[styles.footer, clearance]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  banner: { paddingHorizontal: space.md, paddingVertical: space.sm },
  body: { flex: 1 },
  content: { gap: space.md, padding: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
