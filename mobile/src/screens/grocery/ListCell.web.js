import { useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { TOUCH } from "../../theme/index.js";

/**
 * A covered screen has no layout in a browser. FlashList would measure every row as 0 high, and so
 * draw them all; this cell gives it the last real height instead.
 */
export function ListCell({ ref, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => {
    let height = TOUCH;
    return {
      get clientWidth() {
        return view.current.clientWidth;
      },
      get clientHeight() {
        return (height = view.current.clientHeight || height);
      },
    };
  }, []);
  return <View {...props} ref={view} />;
}
