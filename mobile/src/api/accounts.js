import { z } from "zod/v3";
import { callApi } from "./client.js";

const session = z.object({ token: z.string().min(1), userId: z.string() });

export const register = (data) =>
  callApi({ method: "post", url: "/auth/register", data, reply: session });

export const logIn = (data) =>
  callApi({ method: "post", url: "/auth/login", data, reply: session });

export const logOut = (token) =>
  callApi({ method: "post", url: "/auth/logout", headers: { Authorization: `Bearer ${token}` } });

export const closeAccount = () => callApi({ method: "delete", url: "/auth/account" });
