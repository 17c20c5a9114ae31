import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MenuGroup } from "../../components/MenuGroup.js";
import { Section } from "../../components/Section.js";
import { Text } from "../../components/Text.js";
import { space } from "../../theme/index.js";

export function TipTopics({ topics }) {
  const { t } = useTranslation();
  return topics.map(({ topic, tips }) => {
    // The words to say are set large, so that the phone can be shown across a counter.
    const look = topic === "say" && { variant: "heading", tone: "brown" };
    return (
      <Section key={topic} minor title={t(`dining.tips.topics.${topic}`)}>
        <MenuGroup>
          {tips.map((tip) => (
            <Text key={tip} {...look} style={styles.tip}>
              {tip}
            </Text>
          ))}
        </MenuGroup>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  tip: { paddingHorizontal: space.md, paddingVertical: space.gap },
});
