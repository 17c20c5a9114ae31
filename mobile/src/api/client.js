import axios from "axios";
import { sessionToken } from "../services/sessionToken";
import { apiAddress } from "./address.js";

const PATIENCE_MS = 10_000;

/** `code` is the server's code for a refusal, or "unreachable" when no usable answer came. */
export class ApiFailure extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

let onTokenRefused;

export function whenTokenIsRefused(listener) {
  onTokenRefused = listener;
}

function codeOf({ response }) {
  const code = response?.data?.code;
  return typeof code === "string" ? code : "unreachable";
}

/**
 * Calls the API with axios's options, and resolves to the body as the `reply` schema reads it.
 * It rejects only with an ApiFailure.
 */
export async function callApi({ reply, headers, ...options }) {
  // A keychain that can't be read leaves the user signed out, which every call allows.
  const token = await sessionToken.read().catch(() => null);
  try {
    const { data } = await axios.request({
      baseURL: apiAddress(),
      timeout: PATIENCE_MS,
      headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      ...options,
    });
    return reply?.parse(data);
  } catch (error) {
    const code = codeOf(error);
    if (code === "token_refused") await onTokenRefused?.();
    throw new ApiFailure(code);
  }
}
