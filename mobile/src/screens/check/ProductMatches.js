import { useTranslation } from "react-i18next";
import { Section } from "../../components/Section.js";
import { useProductLookup } from "../../state/useProductLookup.js";
import { LookupStatus } from "./LookupStatus.js";
import { ProductCard } from "./ProductCard.js";

export function ProductMatches({ q }) {
  const { t } = useTranslation();
  const lookup = useProductLookup({ q });
  return (
    <Section title={t("products.title")}>
      {lookup.products?.map((product, position) => (
        <ProductCard key={position} product={product} />
      ))}
      <LookupStatus {...lookup} />
    </Section>
  );
}
