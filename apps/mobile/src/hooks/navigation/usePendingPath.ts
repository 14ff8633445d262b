import { useRouter, type Href } from "expo-router";
import { useEffect } from "react";

import { pendingPathChanged, selectPendingPath } from "../../store/navigation/pendingPathSlice";
import { useAppDispatch, useAppSelector } from "../useAppStore";

/** Opens the route that was waiting for the user to sign in. */
export function usePendingPath(): void {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const pendingPath = useAppSelector(selectPendingPath);

  useEffect(() => {
    if (!pendingPath) return;
    dispatch(pendingPathChanged(null));
    router.navigate(pendingPath as Href);
  }, [dispatch, pendingPath, router]);
}
