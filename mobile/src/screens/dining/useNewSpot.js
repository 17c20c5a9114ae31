import { useNavigation } from "@react-navigation/native";
import { usePremiumGate } from "../../state/premium.js";
import { safeSpots } from "../../state/safeSpots.js";

/**
 * `mayAdd()` opens the paywall and is false when the free spots are used up. `startSpot(fields)`
 * asks it before opening the form, so that nobody types a note in vain.
 */
export function useNewSpot() {
  const navigation = useNavigation();
  const passGate = usePremiumGate();
  const mayAdd = () => passGate("safeSpots", safeSpots.items().length);
  const startSpot = (fields) => mayAdd() && navigation.navigate("SafeSpot", fields);
  return { mayAdd, startSpot };
}
