import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_WIDTH, radius, space, themedStyles } from "../theme/index.js";
import { IconButton } from "./IconButton.js";
import { Row } from "./Layout.js";
import { Overlay } from "./Overlay.js";
import { Text } from "./Text.js";

/** A bottom sheet for choices and explanations, open while it is rendered. Typing gets a page. */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.bottom}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Row style={styles.head}>
          <Text role="heading" variant="heading" fill>
            {title}
          </Text>
          <IconButton icon="x" tone="quiet" label={t("common.close")} onPress={onClose} />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  bottom: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    maxHeight: "88%",
    borderTopWidth: 1,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  head: { paddingTop: space.gap, paddingLeft: space.md, paddingRight: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: { padding: space.md, borderTopWidth: 1, borderTopColor: palette.hairline },
}));
