import { t } from "i18next";
import { sendText } from "../services/sharing";
import { showToast } from "./toast.js";

export const shareText = (text) =>
  sendText(text).then(
    (way) => way === "clipboard" && showToast(t("common.copied")),
    () => showToast(t("common.shareFailed"), { isError: true }),
  );
