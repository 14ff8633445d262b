import { Redirect } from "expo-router";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "../hooks/useAppStore";
import { selectAuthStatus } from "../store/accounts/authSlice";
import { linkCodeReceived } from "../store/events/linkCodesSlice";
import { pendingPathChanged } from "../store/navigation/pendingPathSlice";
import { RedirectAfterSignIn } from "./RedirectAfterSignIn";

/** Opens a linked event. Without an account it opens at once, and again after the sign-up. */
export function EventLinkRedirect({ eventId, code }: { eventId: string; code: string | undefined }) {
  const dispatch = useAppDispatch();
  const isSignedOut = useAppSelector(selectAuthStatus) === "signedOut";
  const path = `/events/${eventId}` as const;

  useEffect(() => {
    if (code) dispatch(linkCodeReceived({ eventId, code }));
    if (isSignedOut) dispatch(pendingPathChanged(path));
  }, [code, dispatch, eventId, isSignedOut, path]);

  return isSignedOut ? <Redirect href={`/browse/${eventId}`} /> : <RedirectAfterSignIn path={path} />;
}
