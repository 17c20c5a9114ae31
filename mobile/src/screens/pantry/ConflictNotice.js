import { swapsFor } from "@companion/core/diet/swaps";
import { useTranslation } from "react-i18next";
import { ADVICE_LOOKS } from "../../components/diet/looks.js";
import { Notice } from "../../components/Notice.js";
import { describeConflicts } from "../../i18n/dietWording.js";
import { useProfile } from "../../state/profile.js";

export function ConflictNotice({ name, advice }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const swap = swapsFor(name, profile).find((candidate) => candidate.name);
  const reasons = advice.conflicts.map((concern) =>
    concern === "gluten" ? advice.reason : advice.dairyReason,
  );
  return (
    <Notice
      {...ADVICE_LOOKS.avoid}
      title={describeConflicts(advice.conflicts, profile)}
      text={[...reasons, swap && t("pantry.trySwap", { name: swap.name })]
        .filter(Boolean)
        .join(" ")}
    />
  );
}
