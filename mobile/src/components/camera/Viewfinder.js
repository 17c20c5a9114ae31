import { CameraView } from "expo-camera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, themedStyles } from "../../theme/index.js";
import { EmptyNotice } from "../EmptyNotice.js";
import { Text } from "../Text.js";

/** The camera's picture, with its children centred over it. It takes CameraView's props. */
export function Viewfinder({ hint, children, ...camera }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyNotice
        icon="camera-off"
        tone="amber"
        title={t("common.camera.failed")}
        text={t("common.camera.mayBeBusy")}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <CameraView
          {...camera}
          facing="back"
          onMountError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
      <Text tone="quiet" centred>
        {hint}
      </Text>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    aspectRatio: 0.9,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.panel,
    backgroundColor: palette.outline,
  },
}));
