import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Page } from "../../components/Page.js";
import { Groceries } from "./Groceries.js";

/** The gesture root is here, not around the app, to keep its library out of the first web chunk. */
export function ListScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("grocery.title")} showsDiet holdsList>
      <GestureHandlerRootView>
        <Groceries />
      </GestureHandlerRootView>
    </Page>
  );
}
