import { useRouter, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { selectAuthStatus } from "../store/accounts/authSlice";
import { pendingPathChanged } from "../store/navigation/pendingPathSlice";

const homePaths = { restoring: "/sign-in", signedOut: "/sign-in", locked: "/unlock", signedIn: "/" } as const;

/** The body of a link's route: it opens `path` at once, or after the sign-in, sign-up or unlock. */
export function RedirectAfterSignIn({ path }: { path: Extract<Href, string> }) {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectAuthStatus);

  const followLink = useEffectEvent(() => {
    // Replacing this route in a running app would mount a second signed-in layout.
    if (router.canGoBack()) router.back();
    else router.replace(homePaths[status]);
    dispatch(pendingPathChanged(path));
  });
  useEffect(() => followLink(), []);

  return null;
}
