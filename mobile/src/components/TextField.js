import { useContext, useRef, useState } from "react";
import { Platform, TextInput, View } from "react-native";
import { radius, space, textVariants, themedStyles, usePalette } from "../theme/index.js";
import { Icon } from "./Icon.js";
import { Stack } from "./Layout.js";
import { FocusReport } from "./PageScroller.js";
import { Text } from "./Text.js";

/**
 * `lines` makes it a text area of that height, which grows up to `maxLines`. `accessory` sits inside
 * the box, at its end.
 */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  accessory,
  lines,
  maxLines = 12,
  ...input
}) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const frame = useRef(null);
  const reportFocus = useContext(FocusReport);
  return (
    <Stack ref={frame} gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={Boolean(lines)}
          placeholderTextColor={palette.quiet}
          {...input}
          onFocus={() => {
            setFocused(true);
            reportFocus(frame.current);
            input.onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            reportFocus(null);
            input.onBlur?.();
          }}
          style={[
            styles.input,
            lines && [styles.area, { minHeight: heightOf(lines), maxHeight: heightOf(maxLines) }],
          ]}
        />
        {accessory}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="label" tone="red">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const heightOf = (lines) => lines * textVariants.reading.lineHeight + 2 * space.gap;

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.gap,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.controlEdge,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.green, boxShadow: `0 0 0 1px ${palette.green}` },
  invalid: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: space.gap,
    paddingRight: space.sm,
    fontFamily: textVariants.reading.fontFamily,
    fontSize: textVariants.reading.fontSize,
    color: palette.text,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // A phone grows the box with its text unasked.
  area: { textAlignVertical: "top", ...Platform.select({ web: { fieldSizing: "content" } }) },
}));
