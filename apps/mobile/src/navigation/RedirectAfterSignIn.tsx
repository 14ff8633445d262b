import { useRouter, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { selectAuthStatus } from "../store/accounts/authSlice";
import { pendingPathChanged } from "../store/navigation/pendingPathSlice";

/** The body of a link's route: it opens `path` at once, or after the sign-in, sign-up or unlock. */
export function RedirectAfterSignIn({ path }: { path: Extract<Href, string> }) {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAuthStatus);

  const followLink = useEffectEvent(() => {
    if (status === "signedIn") return router.replace(path, { withAnchor: true });
    dispatch(pendingPathChanged(path));
    router.dismissTo(status === "locked" ? "/unlock" : "/sign-in");
  });
  useEffect(() => followLink(), []);

  return null;
}
