import type { Logger } from '@/modules/device/logger';

/** React Native forwards console output to the system log: Logcat on Android, os_log on iOS. */
export const deviceLogger: Logger = {
  logError: (message, error) => console.warn(message, error),
};
