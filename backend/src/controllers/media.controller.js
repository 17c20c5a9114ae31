export function suggestPantryItems({ photos }) {
  return async (req, res) => {
    res.json({ items: await photos.foodsIn(req.file.buffer) });
  };
}
