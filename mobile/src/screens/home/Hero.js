import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { DishArt } from "../../components/recipes/DishArt.js";
import { Tappable } from "../../components/Tappable.js";
import { Text } from "../../components/Text.js";
import { radius, space, themedStyles } from "../../theme/index.js";

export function Hero({ counts, best, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ready = counts.maxMissing[0];
  const line = ready
    ? t("home.ready", { count: ready })
    : t("home.matching", { count: counts.total });
  return (
    <Tappable onPress={onPress} style={styles.hero}>
      <Row>
        {best.length === 0 && <Icon name="cooking-pot" tone="onLeaf" size={64} stroke={1.5} />}
        {best.map(({ recipe }) => (
          <DishArt key={recipe.id} recipe={recipe} size={64} />
        ))}
      </Row>
      <Text variant="display" tone="onLeaf" centred>
        {t("finder.whatCanIMake")}
      </Text>
      <Row gap="xs" style={styles.pill}>
        <Text variant="strong" tone="onLeaf" style={styles.line}>
          {line}
        </Text>
        <Icon name="chevron-right" tone="onLeaf" />
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  hero: {
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
    backgroundColor: palette.leaf,
  },
  pill: {
    maxWidth: "100%",
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.gap,
    borderRadius: radius.panel,
    backgroundColor: palette.leafLight,
  },
  line: { flexShrink: 1 },
}));
