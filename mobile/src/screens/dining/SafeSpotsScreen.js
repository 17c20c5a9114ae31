import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Disclaimer } from "../../components/diet/Disclaimer.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";
import { IconButton } from "../../components/IconButton.js";
import { ListHeading } from "../../components/ListHeading.js";
import { Page } from "../../components/Page.js";
import { PageList } from "../../components/PageList.js";
import { useProfile } from "../../state/profile.js";
import { safeSpots } from "../../state/safeSpots.js";
import { shareText } from "../../state/shareText.js";
import { SpotCard } from "./SpotCard.js";
import { useNewSpot } from "./useNewSpot.js";
import { describeSpots } from "./wording.js";

const renderSpot = ({ item }) => <SpotCard spot={item} />;

export function SafeSpotsScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { startSpot } = useNewSpot();
  const oldestFirst = safeSpots.useItems();
  const spots = useMemo(() => [...oldestFirst].reverse(), [oldestFirst]);
  const count = spots.length;
  const shareAll = count > 1 && (
    <IconButton
      icon="share-2"
      label={t("dining.spots.shareAll")}
      onPress={() => shareText(describeSpots(spots, profile))}
    />
  );
  const add = <Button icon="plus" label={t("dining.spots.add")} onPress={() => startSpot({})} />;
  return (
    <Page
      title={t("dining.spots.title")}
      showsDiet
      holdsList
      actions={shareAll}
      footer={count > 0 && add}
    >
      <PageList
        data={spots}
        renderItem={renderSpot}
        keyExtractor={(spot) => spot.id}
        ListHeaderComponent={
          count > 0 && <ListHeading title={t("dining.spots.count", { count })} />
        }
        ListEmptyComponent={
          <EmptyNotice
            icon="map-pin"
            title={t("dining.spots.empty.title")}
            text={t("dining.spots.empty.text")}
          >
            {add}
          </EmptyNotice>
        }
        ListFooterComponent={Disclaimer}
      />
    </Page>
  );
}
