import { homeTip } from "@companion/core/recipes/guidance";
import { getDayOfYear } from "date-fns/getDayOfYear";
import { useTranslation } from "react-i18next";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { useRecipeSearch } from "../../state/useRecipeSearch.js";
import { Hero } from "./Hero.js";
import { Tiles } from "./Tiles.js";

const FROM_THE_PANTRY = { usesPantry: true };

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, counts, results } = useRecipeSearch(FROM_THE_PANTRY);
  const count = query.pantry.length;
  return (
    <Page title={t("home.title")} showsDiet>
      <Hero
        counts={counts}
        best={results.slice(0, 3)}
        onPress={() => navigation.navigate("WhatCanIMake")}
      />
      <MenuGroup>
        <MenuRow
          icon="refrigerator"
          label={t(count ? "pantry.title" : "pantry.addItems")}
          detail={count ? t("pantry.count", { count }) : t("home.pantryPrompt")}
          onPress={() => navigation.navigate("Pantry")}
        />
        <MenuRow
          icon="link"
          label={t("home.import.label")}
          detail={t("home.import.detail")}
          onPress={() => navigation.navigate("ImportRecipe")}
        />
      </MenuGroup>
      <Tiles />
      <Notice
        tone="brown"
        icon="lightbulb"
        title={t("home.tip")}
        text={homeTip(query.profile, getDayOfYear(new Date())).text}
      />
    </Page>
  );
}
