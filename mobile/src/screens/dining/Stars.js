import { MAX_SPOT_RATING } from "@companion/core/dining";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.js";
import { IconButton } from "../../components/IconButton.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { describeRating } from "./wording.js";

const STARS = Array.from({ length: MAX_SPOT_RATING }, (_, index) => index + 1);

const lookOf = (star, rating) =>
  star <= rating ? { tone: "green", filled: true } : { tone: "controlEdge" };

export function Stars({ rating }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={describeRating(rating)}>
      {STARS.map((star) => (
        <Icon key={star} name="star" size={16} stroke={2} {...lookOf(star, rating)} />
      ))}
    </Row>
  );
}

/** A form's `rating`, chosen by tapping a star. */
export function StarsField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "rating" });
  const label = t("dining.spots.rating");
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {STARS.map((star) => (
          <IconButton
            key={star}
            role="radio"
            icon="star"
            size={32}
            label={describeRating(star)}
            checked={star === field.value}
            onPress={() => field.onChange(star)}
            {...lookOf(star, field.value)}
          />
        ))}
      </Row>
      {fieldState.invalid && (
        <Text role="alert" variant="label" tone="red">
          {t("dining.spots.unrated", { most: MAX_SPOT_RATING })}
        </Text>
      )}
    </Stack>
  );
}
