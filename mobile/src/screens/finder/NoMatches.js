import { suggestLoosening } from "@companion/core/recipes/finding";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { EmptyNotice } from "../../components/EmptyNotice.js";

export function NoMatches({ index, query, fixedFilters, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsPantry = query.usesPantry || query.maxMissing !== null;
  return (
    <EmptyNotice icon="search" title={t("finder.noMatches")}>
      {suggestLoosening(index, query, Object.keys(fixedFilters ?? {})).map(
        ({ filter, change, count }) => {
          const label = `${t(`finder.loosen.${filter}`, { ...change, context: change[filter] == null ? "any" : undefined })} · ${t("recipes.count", { count })}`;
          return <Button key={label} kind="quiet" label={label} onPress={() => onChange(change)} />;
        },
      )}
      {needsPantry && (
        <Button
          kind="link"
          icon="plus"
          label={t("pantry.addItems")}
          onPress={() => navigation.navigate("Pantry")}
        />
      )}
    </EmptyNotice>
  );
}
