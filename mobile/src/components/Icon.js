import { memo } from "react";
import { usePalette } from "../theme/index.js";
import { iconDrawings } from "./iconDrawings.js";

const KEEP_SIZE = { flexShrink: 0 };

/** Decorative: the control or text beside it carries the meaning. `tone` names a palette colour. */
export const Icon = memo(function Icon({ name, tone = "brown", size = 18, stroke = 2.4, filled }) {
  const colour = usePalette()[tone];
  const Drawing = iconDrawings[name];
  if (!Drawing) throw new Error(`Unknown icon: ${name}`);
  return (
    <Drawing
      aria-hidden
      color={colour}
      fill={filled ? colour : "none"}
      size={size}
      strokeWidth={stroke}
      style={KEEP_SIZE}
    />
  );
});
