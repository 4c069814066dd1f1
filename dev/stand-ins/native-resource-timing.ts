/**
 * Makes the browser's resource entries read as React Native's do: `reportResourceTiming` in
 * PerformanceEntryReporter.cpp sets the timestamps, and leaves `duration` at 0.
 */
export function emulateNativeResourceTiming(): void {
  Object.defineProperty(PerformanceResourceTiming.prototype, 'duration', { value: 0 });
}
