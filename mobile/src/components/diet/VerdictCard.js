import { StyleSheet } from "react-native";
import { radius, space, usePalette } from "../../theme/index.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";

export function VerdictCard({ look, subject, title, children }) {
  const borderColor = usePalette()[look.tone];
  return (
    <Card aria-live="polite" style={[styles.card, { borderColor }]}>
      <Icon name={look.icon} tone={look.tone} size={48} stroke={2} />
      {Boolean(subject) && (
        <Text variant="cardTitle" centred>
          {subject}
        </Text>
      )}
      <Text role="heading" variant="title" tone={look.tone} centred>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, borderWidth: 2, borderRadius: radius.panel },
});
