import { useTranslation } from "react-i18next";
import { useProfile } from "../../state/profile.js";
import { usePalette } from "../../theme/index.js";
import { Card } from "../Card.js";
import { Notice } from "../Notice.js";
import { Text } from "../Text.js";
import { ADVICE_LOOKS } from "./looks.js";

const LOOKS = {
  contains: ADVICE_LOOKS.avoid,
  may_contain: ADVICE_LOOKS.check_label,
  note: ADVICE_LOOKS.note,
};
const WORST_FIRST = Object.keys(LOOKS);
const MOST_UNREAD_WORDS = 12;

/** One entry for each reason, with the words of the label that gave it. */
function groupByReason(flags, text) {
  const groups = new Map();
  for (const { level, reason, start, end } of flags) {
    const key = `${level} ${reason}`;
    if (!groups.has(key)) groups.set(key, { key, level, reason, words: new Set() });
    if (start !== undefined) groups.get(key).words.add(text.slice(start, end).toLowerCase());
  }
  return [...groups.values()].sort(
    (a, b) => WORST_FIRST.indexOf(a.level) - WORST_FIRST.indexOf(b.level),
  );
}

/** The label with its flagged words marked, and the reason for each. */
export function LabelEvidence({ text, reading }) {
  const { t } = useTranslation();
  const { dairyFree } = useProfile();
  const matters = (flag) => dairyFree || flag.concern === "gluten";
  const highlights = reading.highlights.filter(matters);
  const groups = groupByReason([...highlights, ...reading.findings.filter(matters)], text);
  const unread = reading.unrecognised.slice(0, MOST_UNREAD_WORDS);
  return (
    <>
      {Boolean(text?.trim()) && reading.unknownBecause !== "too_long" && (
        <Card>
          <Text role="heading" variant="overline" tone="brown">
            {t("diet.labelText")}
          </Text>
          <MarkedText text={text} highlights={highlights} />
        </Card>
      )}
      {groups.map(({ key, level, reason, words }) => (
        <Notice key={key} {...LOOKS[level]} title={[...words].join(", ")} text={reason} />
      ))}
      {unread.length > 0 && (
        <Notice
          {...ADVICE_LOOKS.not_checked}
          title={t("diet.unreadWords")}
          text={unread.join(", ")}
        />
      )}
    </>
  );
}

function MarkedText({ text, highlights }) {
  const palette = usePalette();
  const spans = [];
  let position = 0;
  for (const { start, end, level } of highlights) {
    if (end <= position) continue;
    const { tone } = LOOKS[level];
    const mark = { backgroundColor: palette[`${tone}Wash`], textDecorationLine: "underline" };
    spans.push(
      text.slice(position, start),
      <Text key={end} testID="flagged-words" variant="emphasis" tone={tone} style={mark}>
        {text.slice(Math.max(start, position), end)}
      </Text>,
    );
    position = end;
  }
  return (
    <Text>
      {spans}
      {text.slice(position)}
    </Text>
  );
}
