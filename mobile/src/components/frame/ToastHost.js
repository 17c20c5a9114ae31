import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Animated, KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hideToast, useToast } from "../../state/toast.js";
import { radius, space, themedStyles, TOUCH } from "../../theme/index.js";
import { Button } from "../Button.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";

const GLANCE_MS = 2600;
const READ_AND_ACT_MS = 6000;
const FADE_IN = { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== "web" };
// Above the tab bar or a pinned button, where it covers neither a field nor the way back.
const BOTTOM_OFFSET = 100;

export function ToastHost() {
  const styles = useStyles();
  const { current } = useToast();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View role="status" style={[styles.host, { marginBottom }]}>
        {current && <Toast toast={current} />}
      </View>
    </KeyboardAvoidingView>
  );
}

function Toast({ toast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, FADE_IN).start();
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, toast.undo || toast.isError ? READ_AND_ACT_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, opacity]);

  function undo() {
    hideToast();
    toast.undo();
  }

  return (
    <Animated.View style={[styles.toast, !toast.undo && styles.untouchable, { opacity }]}>
      <Icon
        name={toast.isError ? "triangle-alert" : "circle-check"}
        tone={toast.isError ? "red" : "green"}
        size={20}
      />
      <Text variant="strong" style={styles.text}>
        {toast.text}
      </Text>
      {toast.undo && (
        <Button kind="link" label={t("common.undo")} onPress={undo} style={styles.undo} />
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { position: "absolute", inset: 0, justifyContent: "flex-end", pointerEvents: "box-none" },
  host: { marginHorizontal: space.md, alignItems: "center", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    maxWidth: "100%",
    minHeight: TOUCH,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: palette.overlayShadow,
  },
  untouchable: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingVertical: space.sm },
  undo: { paddingHorizontal: space.xs },
}));
