import { Stack } from "./Layout.js";
import { Text } from "./Text.js";

/** A heading over its content. `minor` gives the small capital heading of a settings group. */
export function Section({ title, minor, children }) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant={minor ? "overline" : "heading"} tone={minor ? "brown" : "text"}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}
