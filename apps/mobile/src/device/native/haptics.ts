import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import type { Haptics } from "../types/system";

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    if (feedback === "selection") void selectionAsync();
    else void notificationAsync(NOTIFICATION_TYPES[feedback]);
  }
};
