import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { Row, Stack } from "../../components/Layout.js";
import { Page } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles, TOUCH } from "../../theme/index.js";

const STEP_COUNT = 3;

export function StepPage({ step, action, onAction, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const marginTop = useSafeAreaInsets().top + space.sm;
  const progress = (
    <Row style={[styles.head, { marginTop }]}>
      {step > 1 && (
        <IconButton
          icon="arrow-left"
          tone="text"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <Stack gap="xs" fill>
        <Text variant="label" tone="quiet">
          {t("onboarding.step", { step, steps: STEP_COUNT })}
        </Text>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${(100 * step) / STEP_COUNT}%` }]} />
        </View>
      </Stack>
    </Row>
  );
  return (
    <Page header={progress} footer={<Button label={action} onPress={onAction} />}>
      {children}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { minHeight: TOUCH, paddingHorizontal: space.md },
  back: { marginLeft: -space.sm },
  track: { borderRadius: radius.pill, backgroundColor: palette.outline },
  done: { height: 4, borderRadius: radius.pill, backgroundColor: palette.green },
}));
