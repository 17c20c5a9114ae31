import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { finishChecked } from "../../state/groceries.js";

export function MoveCheckedButton({ count, kind }) {
  const { t } = useTranslation();
  return (
    <Button
      kind={kind}
      icon="refrigerator"
      label={t("grocery.moveChecked", { count })}
      disabled={count === 0}
      onPress={() => finishChecked({ toPantry: true })}
    />
  );
}
