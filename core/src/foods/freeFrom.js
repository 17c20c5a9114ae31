const MAYBE_OATS = { gluten: "varies", reason: "Some dairy-free versions are made from oats." };

/**
 * The form of a food that is sold as gluten-free or dairy-free. It keeps the original as `plain`.
 * A claim that changes nothing, as in "gluten-free rice", gives the food itself.
 */
export function freeFromForm(food, { glutenFree, dairyFree }) {
  const plain = food.plain ?? food;
  const isDairyFree = Boolean(dairyFree || food.claims?.dairyFree) && plain.dairy !== "none_found";
  const { gluten, reason } = isDairyFree && plain.oatVersions ? MAYBE_OATS : plain;
  const claims = {
    glutenFree: Boolean(glutenFree || food.claims?.glutenFree) && gluten !== "none",
    dairyFree: isDairyFree,
  };
  if (!claims.glutenFree && !claims.dairyFree) return plain;

  const prefix = `${claims.glutenFree ? "gluten-free " : ""}${claims.dairyFree ? "dairy-free " : ""}`;
  return {
    ...plain,
    id: prefix.replaceAll(" ", "-") + plain.id,
    name: prefix + plain.name,
    names: [prefix + plain.name],
    parent: plain.id,
    plain,
    claims,
    gluten,
    reason,
    ...(claims.glutenFree && {
      gluten: "none",
      reason: `This holds only for a pack labelled gluten-free. With no such label: ${reason}`,
    }),
    ...(claims.dairyFree && {
      dairy: "none_found",
      dairyReason: "This holds only for a pack labelled dairy-free.",
    }),
  };
}
