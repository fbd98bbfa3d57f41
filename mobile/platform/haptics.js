import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A phone with no vibration motor is no reason to fail a feeding.
const buzz = (type) => notificationAsync(type).catch(() => {});

export const buzzSuccess = () => buzz(NotificationFeedbackType.Success);

export const buzzWarning = () => buzz(NotificationFeedbackType.Warning);
