import { describeGrocery } from "@companion/core/grocery";
import { StyleSheet } from "react-native";
import { Text } from "../../components/Text.js";
import { useProfile } from "../../state/profile.js";
import { Warnings } from "./Warnings.js";

/** What to buy, for which recipes, and what to watch for. A checked row keeps its warnings. */
export function GroceryText({ entry, large, checked, showsRecipes }) {
  const profile = useProfile();
  const { amount, name, note, recipeTitles, warnings } = describeGrocery(entry, profile);
  const tone = checked ? "quiet" : "text";
  return (
    <>
      <Text variant={large ? "heading" : "reading"} tone={tone} style={checked && styles.struck}>
        {amount !== "" && <Text variant="emphasis" tone={tone}>{`${amount} `}</Text>}
        {name}
        {Boolean(note) && <Text variant="reading" tone="quiet">{`, ${note}`}</Text>}
      </Text>
      {showsRecipes && recipeTitles.length > 0 && (
        <Text variant="small" tone="quiet">
          {recipeTitles.join(" · ")}
        </Text>
      )}
      <Warnings warnings={warnings} profile={profile} />
    </>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: "line-through" } });
