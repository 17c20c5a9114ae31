import { useNavigation } from "@react-navigation/native";
import { usePremiumGate } from "../../state/premium.js";
import { stores } from "../../state/stores.js";

/** Gives a function that opens the form for a new store or, past the free limit, the paywall. */
export function useAddStore() {
  const navigation = useNavigation();
  const passGate = usePremiumGate();
  return () => passGate("stores", stores.items().length) && navigation.navigate("Store");
}
