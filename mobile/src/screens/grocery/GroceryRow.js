import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { memo, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { IconButton } from "../../components/IconButton.js";
import { removeGrocery } from "../../state/groceries.js";
import { space } from "../../theme/index.js";
import { GroceryCheck } from "./GroceryCheck.js";
import { SwipeToDelete } from "./SwipeToDelete.js";

export const GroceryRow = memo(function GroceryRow({ entry, showsRecipes }) {
  const navigation = useNavigation();
  const { id, name } = entry.row;
  const remove = useCallback(() => removeGrocery(id), [id]);
  return (
    <View style={styles.frame}>
      <SwipeToDelete testID={`swipe ${name}`} onDelete={remove}>
        {(isSwiping) => (
          <Card flush style={styles.card}>
            <GroceryCheck
              entry={entry}
              showsRecipes={showsRecipes}
              ignoresTaps={isSwiping}
              style={styles.check}
            />
            <IconButton
              icon="pencil"
              tone="quiet"
              size={18}
              label={t("common.editNamed", { name })}
              onPress={() => isSwiping || navigation.navigate("GroceryItem", { itemId: id })}
            />
          </Card>
        )}
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { paddingBottom: space.sm },
  card: { flexDirection: "row" },
  check: { flex: 1, padding: space.gap, paddingRight: 0 },
});
