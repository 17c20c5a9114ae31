/** Ordinary pantries of fifteen items, as a dairy-free household might type them. */
export const KITCHENS = {
  family:
    "eggs, chicken breasts, ground beef, rice, potatoes, onions, garlic, carrots, canned tomatoes, olive oil, gluten-free pasta, frozen peas, bananas, lemons, honey",
  student:
    "eggs, rice, gluten-free pasta, canned tuna, onions, garlic, vegetable oil, peanut butter, bananas, rolled oats, potatoes, canned tomatoes, black beans, mayonnaise, gluten-free bread",
  vegan:
    "chickpeas, red lentils, tofu, rice, quinoa, onions, garlic, spinach, canned tomatoes, coconut milk, olive oil, cumin, lemons, sweet potatoes, tahini",
  "East Asian":
    "jasmine rice, eggs, tamari, garlic, ginger, scallions, sesame oil, vegetable oil, chicken thighs, tofu, rice noodles, cornstarch, sugar, rice vinegar, broccoli",
  Mediterranean:
    "olive oil, garlic, lemons, tomatoes, onions, chickpeas, eggs, potatoes, parsley, oregano, chicken thighs, zucchini, cucumber, rice, canned tuna",
  Mexican:
    "corn tortillas, black beans, rice, eggs, tomatoes, onions, garlic, limes, avocados, cilantro, jalapeños, chicken breasts, cumin, vegetable oil, bell peppers",
  Indian:
    "basmati rice, toor dal, besan, onions, tomatoes, potatoes, garlic, ginger, green chillies, jeera, haldi, garam masala, mustard seeds, sunflower oil, eggs",
  British:
    "potatoes, eggs, streaky bacon, beef mince, onions, carrots, frozen peas, tinned tomatoes, baked beans, gluten-free bread, porridge oats, cornflour, stock cubes, rapeseed oil, tinned tuna",
  baker:
    "gluten-free flour, sugar, brown sugar, eggs, baking powder, baking soda, vanilla extract, vegetable oil, cocoa powder, almond milk, rolled oats, bananas, peanut butter, dark chocolate, cinnamon",
};
