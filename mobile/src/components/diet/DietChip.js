import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeDairySetting, describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { radius, space, themedStyles } from "../../theme/index.js";
import { Button } from "../Button.js";
import { Icon } from "../Icon.js";
import { Sheet } from "../Sheet.js";
import { Tappable } from "../Tappable.js";
import { Text } from "../Text.js";
import { DairySwitch } from "./DairySwitch.js";
import { LevelPicker } from "./LevelPicker.js";

/** Shows the level and dairy setting, and opens the quick switch. */
export function DietChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { strictness, dairyFree } = useProfile();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const level = describeLevel({ strictness });
  const dairy = describeDairySetting({ dairyFree });
  return (
    <>
      <Tappable
        label={t("diet.chip", { level, dairy })}
        onPress={() => setOpen(true)}
        style={styles.chip}
      >
        <View>
          <Text variant="label" tone="green">
            {level}
          </Text>
          <Text variant="caption" tone={dairyFree ? "green" : "quiet"}>
            {dairy}
          </Text>
        </View>
        <Icon name="chevron-down" tone="green" size={16} />
      </Tappable>
      {isOpen && (
        <Sheet
          title={t("diet.quickSwitch")}
          onClose={close}
          footer={<Button label={t("common.done")} onPress={close} />}
        >
          <LevelPicker />
          <DairySwitch />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.gap,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.greenWash,
  },
}));
