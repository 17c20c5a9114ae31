import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space, usePalette } from "../theme/index.js";

export function Spinner({ label }) {
  const { t } = useTranslation();
  const { green } = usePalette();
  return (
    <ActivityIndicator
      aria-label={label ?? t("common.loading")}
      color={green}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.lg } });
