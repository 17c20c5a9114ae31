import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { IconButton } from "../../components/IconButton.js";
import { Row } from "../../components/Layout.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Page } from "../../components/Page.js";
import { Text } from "../../components/Text.js";
import { groceryItems } from "../../state/groceries.js";
import { useEntitlement } from "../../state/premium.js";
import { removeStore, useStores } from "../../state/stores.js";
import { useAddStore } from "./useAddStore.js";

export function StoresScreen({ navigation }) {
  const { t } = useTranslation();
  const stores = useStores();
  const rows = groceryItems.useItems();
  const isPremium = useEntitlement().active;
  const addStore = useAddStore();
  const action = (icon, label, onPress) => (
    <IconButton icon={icon} tone="quiet" size={18} label={label} onPress={onPress} />
  );

  function renderStore(store) {
    const { id, name } = store;
    const count = rows.filter((row) => row.storeId === id).length;
    const rename = () => navigation.navigate("Store", { storeId: id });
    return (
      <MenuRow key={id} label={name} detail={t("grocery.stores.count", { count })}>
        <Row gap="none">
          {action("pencil", t("grocery.stores.renameNamed", { name }), rename)}
          {action("trash", t("common.deleteNamed", { name }), () => removeStore(store))}
        </Row>
      </MenuRow>
    );
  }

  return (
    <Page
      title={t("grocery.stores.title")}
      footer={<Button icon="plus" label={t("grocery.stores.add")} onPress={addStore} />}
    >
      {stores.length > 0 ? (
        <MenuGroup>{stores.map(renderStore)}</MenuGroup>
      ) : (
        <EmptyNotice
          icon="store"
          title={t("grocery.stores.empty.title")}
          text={t("grocery.stores.empty.text")}
        />
      )}
      {!isPremium && (
        <Text variant="small" tone="quiet" centred>
          {t("grocery.stores.freeLimit")}
        </Text>
      )}
    </Page>
  );
}
