import { t } from "i18next";
import { Linking } from "react-native";
import { showToast } from "./toast.js";

export const openLink = (url) =>
  Linking.openURL(url).catch(() => showToast(t("common.linkFailed"), { isError: true }));
