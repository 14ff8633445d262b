import { notificationTargetSchema } from "@rueda/shared/schemas/notifications";
import { useRouter, type Href } from "expo-router";
import { useEffect } from "react";
import { z } from "zod";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { getNotificationPath, INBOX_PATH } from "./getNotificationPath";

/** The data of a notification that the app scheduled itself: an in-app route. */
const localTargetSchema = z.object({ path: z.string().regex(/^\/\w/) });

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDeviceServices();
  const router = useRouter();
  const userId = useCurrentUser().id;

  useEffect(() => {
    return notifications.subscribeToTaps((data) => {
      const pushTarget = notificationTargetSchema.safeParse(data).data;
      const localPath = localTargetSchema.safeParse(data).data?.path as Href | undefined;
      router.navigate(pushTarget ? getNotificationPath(pushTarget, userId) : (localPath ?? INBOX_PATH));
    });
  }, [notifications, router, userId]);
}
