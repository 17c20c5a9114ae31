import { useProfile } from "../../state/profile.js";
import { DairyLine } from "./DairyLine.js";

/** A gluten verdict with its dairy line, which leads when good news on gluten would bury it. */
export function WithDairyLine({ gluten, dairy, reason, children }) {
  const leads = useProfile().dairyFree && dairy !== "none_found" && gluten === "fine";
  const line = <DairyLine dairy={dairy} reason={reason} />;
  return (
    <>
      {leads && line}
      {children}
      {!leads && line}
    </>
  );
}
