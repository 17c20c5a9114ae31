import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "../theme/index.js";

export const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The padding that keeps the end of a page clear of the floating tab bar or the home bar. */
export function useBottomSpace() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + space.md;
}
