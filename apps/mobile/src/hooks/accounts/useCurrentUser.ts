import type { User } from "@rueda/shared/schemas/accounts";
import { useState } from "react";

import { selectUser } from "../../store/accounts/accountSlice";
import { useAppSelector } from "../useAppStore";

/** The signed-in or locked user. Available offline. */
export function useCurrentUser(): User {
  const storedUser = useAppSelector(selectUser);
  // A screen can render once more between sign-out and its removal from the navigator.
  const [initialUser] = useState(storedUser);
  const user = storedUser ?? initialUser;
  if (!user) throw new Error("useCurrentUser was called without a stored user");
  return user;
}
