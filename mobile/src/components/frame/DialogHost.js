import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { answerDialog, useDialog } from "../../state/dialog.js";
import { radius, space, themedStyles } from "../../theme/index.js";
import { Button } from "../Button.js";
import { EmptyNotice } from "../EmptyNotice.js";
import { Row } from "../Layout.js";
import { Overlay } from "../Overlay.js";

const decline = () => answerDialog(false);

export function DialogHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question, isOpen } = useDialog();
  if (!question) return null;
  const { title, body, icon = "triangle-alert", isDestructive } = question;
  return (
    <Overlay label={title} visible={isOpen} onClose={decline} style={styles.middle}>
      <ScrollView style={styles.dialog}>
        <EmptyNotice icon={icon} tone={isDestructive ? "red" : "green"} title={title} text={body}>
          <Row wrap>
            <Button
              kind="quiet"
              label={question.cancelLabel ?? t("common.cancel")}
              onPress={decline}
              style={styles.button}
            />
            <Button
              kind={isDestructive ? "danger" : "main"}
              label={question.confirmLabel}
              onPress={() => answerDialog(true)}
              style={styles.button}
            />
          </Row>
        </EmptyNotice>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  middle: { justifyContent: "center", padding: space.md },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 320,
    borderRadius: radius.panel,
    backgroundColor: palette.card,
    boxShadow: palette.overlayShadow,
  },
  button: { flexGrow: 1, maxWidth: "100%", minHeight: 48, borderRadius: radius.panel },
}));
