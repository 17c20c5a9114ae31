import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { IconButton } from "../../components/IconButton.js";
import { Row } from "../../components/Layout.js";
import { Segments } from "../../components/Segments.js";
import { useProfile } from "../../state/profile.js";
import { radius, themedStyles } from "../../theme/index.js";
import { shareList } from "./shareList.js";

const GROUPINGS = ["store", "recipe"];

export const ListTools = memo(function ListTools({ grouping, stores, canShare, onGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <>
      <Row wrap>
        <Button
          icon="shopping-cart"
          label={t("grocery.shopping.start")}
          onPress={() => navigation.navigate("Shopping")}
          style={styles.main}
        />
        <Row>
          <IconButton
            icon="share-2"
            label={t("grocery.share.button")}
            disabled={!canShare}
            onPress={() => shareList({ grouping, stores, profile })}
            style={styles.tool}
          />
          <IconButton
            icon="store"
            label={t("grocery.stores.title")}
            onPress={() => navigation.navigate("Stores")}
            style={styles.tool}
          />
        </Row>
      </Row>
      <Segments
        label={t("grocery.grouping.label")}
        options={GROUPINGS.map((value) => ({ value, label: t(`grocery.grouping.${value}`) }))}
        value={grouping}
        onChange={onGroup}
      />
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  main: { flexGrow: 1, maxWidth: "100%" },
  tool: { width: 52, height: 52, borderRadius: radius.control, backgroundColor: palette.brownWash },
}));
