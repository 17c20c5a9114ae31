import { t } from "i18next";
import { useMemo, useState } from "react";
import { Animated, Dimensions, Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";

const SLACK = 12;
const DELETES_FROM = 110;
const SLIDE = { duration: 120, useNativeDriver: Platform.OS !== "web" };

/**
 * Calls `onDelete` after a swipe to the left. The library's Swipeable must be remounted for each
 * recycled row, which makes long lists stutter; this has no state between swipes. `children` is a
 * function of `isSwiping`, since a mouse swipe ends in a click that the row must ignore.
 */
export function SwipeToDelete({ testID, onDelete, children }) {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const swipe = useMemo(() => {
    function release(deletes) {
      const toValue = deletes ? -Dimensions.get("window").width : 0;
      Animated.timing(offset, { ...SLIDE, toValue }).start(() => {
        if (deletes) onDelete();
        setSwiping(false);
        offset.setValue(0);
      });
    }
    return Gesture.Pan()
      .withTestId(testID)
      .runOnJS(true)
      .activeOffsetX(-SLACK)
      .failOffsetY([-SLACK, SLACK])
      .onStart(() => setSwiping(true))
      .onUpdate(({ translationX }) => offset.setValue(Math.min(0, translationX)))
      .onEnd(({ translationX }, isComplete) => release(isComplete && translationX < -DELETES_FROM));
  }, [offset, onDelete, testID]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <Row aria-hidden style={[StyleSheet.absoluteFill, styles.backing]}>
            <Icon name="trash" tone="onRed" />
            <Text variant="strong" tone="onRed">
              {t("grocery.delete")}
            </Text>
          </Row>
        )}
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          {children(isSwiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  backing: {
    justifyContent: "flex-end",
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.red,
  },
}));
