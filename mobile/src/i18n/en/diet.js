export default {
  strictness: "Strictness",
  reason: "Reason",
  reasons: {
    self: "I need to avoid gluten",
    caregiver: "I cook for someone who does",
    preference: "I feel better without it",
  },
  levels: {
    strict: {
      name: "Strict",
      title: "Strict (celiac-level)",
      meaning:
        "Avoids traces too: no “may contain”, no uncertified oats, no shared fryers. The only level meant for celiac disease.",
    },
    moderate: {
      name: "Moderate",
      title: "Moderate",
      meaning:
        "No gluten ingredients or uncertified oats. Asks you to check “may contain” packs and shared fryers.",
    },
    relaxed: {
      name: "Relaxed",
      title: "Relaxed",
      meaning: "No gluten ingredients. Traces and shared equipment get only a note.",
    },
  },
  comparison: "The same food at each level",
  examples: {
    oats: "Oats with no gluten-free label",
    mayContain: "A pack that “may contain wheat”",
    fryer: "Fries from a shared fryer",
  },
  dairyFree: "Dairy-free",
  withDairy: "With dairy",
  dairyFreeMeaning: "Leaves out animal milk and all that is made from it.",
  chip: "{{level}}, {{dairy}}. Change diet",
  quickSwitch: "Diet",
  atLevel: "At {{level}}:",
  advice: {
    avoid: {
      short: "Avoid",
      action: "avoid it.",
      action_caregiver: "don't serve it to the person you cook for.",
    },
    buy_labelled: {
      short: "Buy labelled",
      action: "use it only from a pack labelled gluten-free.",
    },
    check_label: {
      short: "Check label",
      action: "read the pack's allergen advice before you eat it.",
      action_caregiver: "read the pack's allergen advice before you serve it.",
    },
    note: {
      short: "Note only",
      action: "traces are possible. Leave it out if small amounts bother you.",
      action_caregiver:
        "traces are possible. Leave it out if small amounts bother the person you cook for.",
    },
    not_checked: {
      short: "Not checked",
      action: "this isn't checked. Read the pack or ask the maker first.",
    },
    fine: { action: "no gluten here to avoid." },
    ask: { short: "Ask" },
    safer: { short: "Safer" },
  },
  evidence: {
    contains: "Likely gluten",
    varies: "Varies by brand",
    oats: "Oats need a label",
    oats_uncertified: "Uncertified oats",
    may_contain: "May contain",
    often_contaminated: "Often has traces",
    unrecognised: "Unknown",
    none: "No gluten ingredients found",
  },
  verdict: {
    likely_gluten: "Likely gluten",
    may_contain: "May contain",
    none_found: "No gluten ingredients found",
    unknown: "Unknown",
  },
  unknownBecause: {
    blank: "There is no ingredient list to read.",
    placeholder: "This text isn't an ingredient list.",
    cut_off: "The ingredient list looks cut off.",
    unrecognised:
      "Too much of this text wasn't recognised. It may be misspelled, or in a language the app doesn't read.",
    too_long: "This is over {{limit, number}} characters. Check one label at a time.",
  },
  labelConflict: {
    title: "The claim and the ingredients disagree",
    text: "This product is labelled gluten-free, but its record shows a gluten risk. Check the pack or ask the maker.",
  },
  labelText: "Ingredients",
  unreadWords: "Words not checked",
  dairy: {
    contains: "Contains dairy",
    may_contain: "May contain dairy",
    none_found: "No dairy ingredients found",
    unknown: "Dairy not checked",
  },
  conflict: { gluten: "Avoid at {{level}}", dairy: "Not dairy-free" },
  swaps: {
    title: "Instead of {{name}}",
    none: "No reliable swap",
    brings: { nuts: "Has nuts.", soy: "Has soy.", egg: "Has egg." },
  },
  questions: {
    labelled: {
      gluten: "Is your pack of {{name}} labelled gluten-free?",
      dairy: "Is your pack of {{name}} labelled dairy-free?",
    },
    unknown: {
      gluten: "We don't know “{{name}}”. Is it gluten-free?",
      dairy: "We don't know “{{name}}”. Is it dairy-free?",
    },
    yes: "Yes",
    no: "No",
    change: "Change my answer",
  },
  disclaimer: {
    short:
      "General guidance, not medical advice. Confirm with labels and staff, and consult a health professional.",
    guidance: {
      title: "General guidance, not medical advice",
      text: "Consult a doctor or dietitian about your diet.",
    },
    confirm: {
      title: "Confirm with labels and staff",
      text: "Products and menus change. The pack in your hand and the kitchen have the last word.",
    },
    testFirst: {
      title: "Get tested before giving up gluten",
      text: "Tests for celiac disease work only while gluten is still being eaten.",
    },
    allergy: {
      title: "Not for allergies",
      text: "The app does not cover wheat allergy or milk allergy.",
    },
  },
};
