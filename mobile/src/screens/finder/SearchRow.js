import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { SearchField } from "../../components/SearchField.js";
import { Tappable } from "../../components/Tappable.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";

export function SearchRow({ text, filterCount, onOpenFilters, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.row}>
      <Stack fill>
        <SearchField label={t("finder.search")} value={text} {...input} />
      </Stack>
      <Tappable
        label={t("finder.openFilters", { count: filterCount })}
        onPress={onOpenFilters}
        style={styles.button}
      >
        <Icon name="sliders-horizontal" size={20} />
        {filterCount > 0 && (
          <Text variant="strong" tone="brown">
            {filterCount}
          </Text>
        )}
      </Tappable>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: space.md, paddingTop: space.gap, paddingBottom: space.sm },
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    backgroundColor: palette.brownWash,
  },
}));
