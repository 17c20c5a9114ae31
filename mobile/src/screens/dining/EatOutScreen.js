import { MAX_SPOT_NAME, searchRestaurants } from "@companion/core/dining";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { Stack } from "../../components/Layout.js";
import { ListHeading } from "../../components/ListHeading.js";
import { MenuGroup } from "../../components/MenuGroup.js";
import { MenuRow } from "../../components/MenuRow.js";
import { Page } from "../../components/Page.js";
import { PageList } from "../../components/PageList.js";
import { SearchField } from "../../components/SearchField.js";
import { describeLevel } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";
import { safeSpots } from "../../state/safeSpots.js";
import { space } from "../../theme/index.js";
import { ChainCard } from "./ChainCard.js";
import { useNewSpot } from "./useNewSpot.js";

const renderChain = ({ item }) => <ChainCard restaurant={item} />;

export function EatOutScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const spotCount = safeSpots.useItems().length;
  const { startSpot } = useNewSpot();
  const [search, setSearch] = useState("");
  const text = search.trim();
  const chains = useMemo(() => searchRestaurants(text), [text]);
  const openTips = () => navigation.navigate("DiningTips");
  const head = (
    <>
      <Stack style={styles.head}>
        <SearchField
          label={t("dining.search")}
          maxLength={MAX_SPOT_NAME}
          value={search}
          onChangeText={setSearch}
        />
        {text === "" && (
          <MenuGroup>
            <MenuRow
              icon="map-pin"
              label={t("dining.spots.title")}
              detail={t("dining.spots.count", { count: spotCount })}
              onPress={() => navigation.navigate("SafeSpots")}
            />
            <MenuRow
              icon="lightbulb"
              label={t("dining.tips.open")}
              detail={t("dining.tips.detail")}
              onPress={openTips}
            />
          </MenuGroup>
        )}
        <Disclaimer />
      </Stack>
      {chains.length > 0 && (
        <ListHeading
          title={t("dining.chainsAt", {
            level: describeLevel(profile),
            context: profile.dairyFree ? "dairyFree" : undefined,
          })}
        />
      )}
    </>
  );
  const noMatch = (
    <EmptyNotice
      icon="search"
      tone="brown"
      title={t("dining.noMatch.title", { text })}
      text={t("dining.noMatch.text")}
    >
      <Button icon="lightbulb" label={t("dining.tips.open")} onPress={openTips} />
      <Button
        kind="quiet"
        icon="map-pin"
        label={t("dining.spots.saveAs")}
        onPress={() => startSpot({ name: text })}
      />
    </EmptyNotice>
  );
  return (
    <Page title={t("dining.title")} showsDiet holdsList>
      <PageList
        data={chains}
        renderItem={renderChain}
        keyExtractor={(chain) => chain.id}
        ListHeaderComponent={head}
        ListEmptyComponent={noMatch}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingTop: space.md } });
