import { MENU_RATINGS } from "@companion/core/diet";
import { orderingTips, rateMenu, restaurantById } from "@companion/core/dining";
import { t } from "i18next";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { Stack } from "../../components/Layout.js";
import { ListHeading } from "../../components/ListHeading.js";
import { Page } from "../../components/Page.js";
import { PageList } from "../../components/PageList.js";
import { Segments } from "../../components/Segments.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { space } from "../../theme/index.js";
import { AllAvoidNotice } from "./AllAvoidNotice.js";
import { ChainFacts } from "./ChainFacts.js";
import { MenuItemCard } from "./MenuItemCard.js";
import { TipTopics } from "./TipTopics.js";
import { useNewSpot } from "./useNewSpot.js";

const VIEWS = ["menu", "tips"];

function withRatingHeadings(items, level) {
  return MENU_RATINGS.flatMap((rating) => {
    const group = items.filter((item) => item.rating === rating);
    const name = t(`dining.groups.${rating}`, { level, count: group.length });
    return group.length ? [{ name, isHeading: true }, ...group] : [];
  });
}

const renderRow = ({ item }) =>
  item.isHeading ? <ListHeading title={item.name} /> : <MenuItemCard item={item} />;

export function RestaurantScreen({ navigation, route }) {
  const restaurant = restaurantById(route.params.restaurantId);
  const profile = useProfile();
  const { startSpot } = useNewSpot();
  const [view, setView] = useState("menu");
  const items = useMemo(() => rateMenu(restaurant, profile), [restaurant, profile]);
  const head = (
    <Stack style={styles.head}>
      <ChainFacts restaurant={restaurant} />
      <Disclaimer />
      <AllAvoidNotice restaurant={restaurant} />
      <Segments
        label={t("dining.views.label")}
        options={VIEWS.map((value) => ({ value, label: t(`dining.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === "tips" && (
        <>
          <TipTopics topics={orderingTips(restaurant, profile)} />
          <Button
            kind="quiet"
            icon="lightbulb"
            label={t("dining.tips.open")}
            onPress={() => navigation.navigate("DiningTips")}
          />
        </>
      )}
    </Stack>
  );
  const footer = (
    <Button
      icon="map-pin"
      label={t("dining.spots.saveAs")}
      onPress={() => startSpot({ restaurantId: restaurant.id, name: restaurant.name })}
    />
  );
  return (
    <Page title={restaurant.name} showsDiet holdsList footer={footer}>
      <PageList
        data={view === "menu" ? withRatingHeadings(items, describeLevel(profile)) : []}
        renderItem={renderRow}
        keyExtractor={(row) => row.name}
        getItemType={(row) => (row.isHeading ? "heading" : "item")}
        ListHeaderComponent={head}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: space.md } });
