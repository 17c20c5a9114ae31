import { useIsFocused } from "@react-navigation/native";
import { Freeze } from "react-freeze";

function RestWhileCovered({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

/**
 * A covered screen draws nothing until it shows again. It has no layout in a browser, so a long list
 * on it would measure every row as flat, and draw them all.
 */
export const restWhileCovered = ({ children }) => <RestWhileCovered>{children}</RestWhileCovered>;
