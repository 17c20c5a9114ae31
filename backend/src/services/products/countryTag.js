/** The export's tag for a country: "US", "United States" and "en:united-states" give the last. */
export function countryTag(text) {
  const country = text.trim();
  const regions = new Intl.DisplayNames("en", { type: "region" });
  const name = /^[a-z]{2}$/i.test(country) ? regions.of(country.toUpperCase()) : country;
  const plain = name
    .toLowerCase()
    .normalize("NFD")
    .replace(/^en:|\p{M}/gu, "");
  return `en:${plain.replace("&", "and").replace(/[^a-z]+/g, "-")}`;
}
