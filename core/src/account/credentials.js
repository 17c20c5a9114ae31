import { z } from "zod/v3";

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores everything after this many bytes, so a longer password is refused. */
export const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;

function utf8Length(text) {
  const bytesOf = (point) => (point < 0x80 ? 1 : point < 0x800 ? 2 : point < 0x10000 ? 3 : 4);
  return [...text].reduce((sum, character) => sum + bytesOf(character.codePointAt(0)), 0);
}

const email = z
  .string({ message: "email_required" })
  .trim()
  .toLowerCase()
  .min(1, "email_required")
  .max(MAX_EMAIL_LENGTH, "email_invalid")
  .pipe(z.string().email("email_invalid"));

const password = z
  .string({ message: "password_required" })
  .min(1, "password_required")
  // Keyboards differ in whether "é" is one code point or two.
  .transform((text) => text.normalize("NFC"))
  .refine((text) => utf8Length(text) <= MAX_PASSWORD_BYTES, "password_too_long");

/** `{ email, password }` for signing in. A short password is merely a wrong one here. */
export const signInSchema = z.object({ email, password });

/** `{ email, password }` for a new account. */
export const registrationSchema = z.object({
  email,
  password: password.refine(
    (text) => [...text].length >= MIN_PASSWORD_LENGTH,
    "password_too_short",
  ),
});
