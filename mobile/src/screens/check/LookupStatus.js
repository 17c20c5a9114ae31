import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Spinner } from "../../components/Spinner.js";
import { Text } from "../../components/Text.js";
import { openLink } from "../../state/openLink.js";

const DATA_SOURCE = "https://world.openfoodfacts.org";
const FAILURE_ICONS = { offline: "wifi-off", failed: "triangle-alert" };

/** What goes under a product lookup: a spinner, the data's credit, or why there is no record. */
export function LookupStatus({ status, retry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === "loading") return <Spinner />;
  if (status === "found") {
    return (
      <Stack gap="none">
        <Text variant="small" tone="quiet" centred>
          {t("products.credit")}
        </Text>
        <Button
          kind="link"
          icon="external-link"
          label={t("products.source")}
          onPress={() => openLink(DATA_SOURCE)}
        />
      </Stack>
    );
  }
  const hasFailed = status in FAILURE_ICONS;
  return (
    <Notice
      tone={hasFailed ? "amber" : "quiet"}
      icon={FAILURE_ICONS[status] ?? "search"}
      title={t(`products.${status}.title`)}
      text={t(`products.${status}.text`)}
    >
      <Button
        icon="clipboard-paste"
        label={t("products.pasteLabel")}
        onPress={() => navigation.setParams({ start: { mode: "label", label: "" } })}
      />
      {hasFailed && <Button kind="link" label={t("common.tryAgain")} onPress={retry} />}
    </Notice>
  );
}
