export const fontFiles = {
  Figtree400: require("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf"),
  Figtree600: require("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
  Figtree700: require("@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf"),
  Figtree800: require("@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf"),
};

const type = (fontSize, weight, lineHeight) => ({
  fontFamily: `Figtree${weight}`,
  fontSize,
  lineHeight,
});

export const textVariants = {
  display: type(28, 800, 34),
  title: type(22, 800, 28),
  heading: type(18, 800, 24),
  cardTitle: type(16, 700, 21),
  reading: type(16, 400, 24),
  body: type(15, 400, 22),
  strong: type(15, 700, 22),
  chip: type(14, 600, 20),
  small: type(13, 400, 18),
  label: type(13, 700, 18),
  caption: type(12, 600, 16),
  overline: { ...type(12, 800, 18), letterSpacing: 0.8, textTransform: "uppercase" },
  // For a span inside other text, whose size it keeps.
  emphasis: { fontFamily: "Figtree700" },
};
