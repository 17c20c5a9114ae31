import bcrypt from "bcryptjs";

const COST = 11;

export const hash = ({ password }) => bcrypt.hashSync(password, COST);

export function matches({ password, passwordHash }) {
  if (passwordHash) return bcrypt.compareSync(password, passwordHash);
  // An unknown e-mail takes as long to refuse as a wrong password.
  hash({ password });
  return false;
}
