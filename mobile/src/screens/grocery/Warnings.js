import { t } from "i18next";
import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge.js";
import { ADVICE_LOOKS, DAIRY_LOOKS } from "../../components/diet/looks.js";
import { Row } from "../../components/Layout.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { space } from "../../theme/index.js";

const LOOKS = { gluten: ADVICE_LOOKS, dairy: DAIRY_LOOKS };

/** The words for a row's warning: the same on the list, in the shop and in shared text. */
export const describeWarning = ({ concern, code }, { strictness }) =>
  t(`grocery.warnings.${concern}.${code}`, { level: describeLevel({ strictness }) });

export function Warnings({ warnings, profile }) {
  if (warnings.length === 0) return null;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {warnings.map((warning) => (
        <Badge
          key={warning.concern}
          {...LOOKS[warning.concern][warning.code]}
          label={describeWarning(warning, profile)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { paddingTop: space.xs } });
