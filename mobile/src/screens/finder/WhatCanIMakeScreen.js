import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Page } from "../../components/Page.js";
import { pantry } from "../../state/pantry.js";
import { BuyOneThing } from "./BuyOneThing.js";
import { RecipeFinder } from "./RecipeFinder.js";

const FROM_THE_PANTRY = { usesPantry: true };

export function WhatCanIMakeScreen({ navigation }) {
  const { t } = useTranslation();
  const hasItems = pantry.useItems().length > 0;
  const openPantry = () => navigation.navigate("Pantry", undefined, { pop: true });
  return (
    <Page title={t("finder.whatCanIMake")} showsDiet holdsList={hasItems}>
      {hasItems ? (
        <RecipeFinder
          fixedFilters={FROM_THE_PANTRY}
          link={
            <Button
              kind="link"
              icon="refrigerator"
              label={t("pantry.title")}
              onPress={openPantry}
            />
          }
          Extra={BuyOneThing}
        />
      ) : (
        <EmptyNotice
          icon="refrigerator"
          title={t("finder.emptyPantry.title")}
          text={t("finder.emptyPantry.text")}
        >
          <Button icon="plus" label={t("pantry.addItems")} onPress={openPantry} />
        </EmptyNotice>
      )}
    </Page>
  );
}
