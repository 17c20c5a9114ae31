const date = "{{date, datetime(dateStyle: long)}}";

export default {
  title: "Premium",
  subscription: "Subscription",
  offers: {
    trial: { title: "Try Premium free for {{days}} days", action: "Start free trial" },
    paid: { title: "Go on with Premium", action: "Subscribe" },
  },
  warningsAreFree: "Every gluten and dairy warning is free, with or without it.",
  benefits: {
    imports: {
      label: "Unlimited recipe imports",
      free: "Free: {{limit}} in total",
      reached: "You've used your {{limit}} free imports.",
    },
    stores: {
      label: "A list for every store",
      free: "Free: {{limit}} store",
      reached: "The free plan has {{limit}} store.",
    },
    safeSpots: {
      label: "Unlimited safe spots",
      free: "Free: {{limit}} places",
      reached: "You've saved your {{limit}} free safe spots.",
    },
    photoAdd: {
      label: "Add pantry items from a photo",
      free: "Free: type or paste them",
      reached: "Snap pantry is part of Premium.",
    },
  },
  plan: "Plan",
  plans: { monthly: "Monthly", yearly: "Yearly" },
  takesNoMoney: "This billing takes no money. When Premium ends, you keep all your data.",
  dismiss: "Not now",
  started: "Premium is on",
  needsConnection: "Purchases need a connection",
  restore: "Restore purchase",
  restored: "Premium restored",
  nothingToRestore: "There is no active purchase to restore.",
  current: { none: "Free plan", monthly: "Premium, monthly", yearly: "Premium, yearly" },
  standing: {
    trialOpen: "Try Premium free for {{days}} days",
    trial: { ends: `Free trial ends on ${date}`, ended: `Free trial ended on ${date}` },
    plan: { ends: `Ends on ${date}`, ended: `Premium ended on ${date}` },
  },
  manage: {
    label: "Manage subscription",
    title: "End Premium now?",
    body: "You keep all your data, and can choose either plan again at any time.",
    confirm: "End Premium",
    cancel: "Keep it",
  },
};
