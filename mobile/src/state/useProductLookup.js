import { useEffect, useState } from "react";
import { findProducts } from "../api/products.js";
import { useIsOnline } from "../services/connectivity.js";

const TYPING_PAUSE_MS = 250;
const STATUS_BY_CODE = {
  product_not_found: "notFound",
  no_products: "noProducts",
  unreachable: "offline",
};

/**
 * Looks up a barcode or a search, and again when the connection changes. `status` is loading, found,
 * notFound, noProducts, offline or failed.
 */
export function useProductLookup({ barcode, q }) {
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState(null);
  const question = JSON.stringify([barcode, q, attempt]);

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const result = await findProducts({ barcode, q }, controller.signal).then(
        (products) => ({ question, status: "found", products }),
        ({ code }) => ({ question, status: STATUS_BY_CODE[code] ?? "failed" }),
      );
      if (controller.signal.aborted) return;
      // A verdict stays on screen when the signal drops in a shop.
      setAnswer((last) => (last?.question === question && last.products ? last : result));
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [barcode, q, question, isOnline]);

  // One product's verdict must never show under another's name.
  const current = answer?.question === question ? answer : { status: "loading" };
  return { ...current, retry: () => setAttempt(attempt + 1) };
}
