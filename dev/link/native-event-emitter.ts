import type { NativeEventSource } from '@/lib/device/native-socket-modules';

type NativeEventEmitter<Events> = NativeEventSource<Events> & {
  emit: <Name extends keyof Events & string>(name: Name, event: Events[Name]) => void;
};

/** React Native's event interface, for Node and the browser. */
export function createNativeEventEmitter<Events>(): NativeEventEmitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<(event: Events[Name]) => void> } = {};

  return {
    addListener: (name, listener) => {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (name, event) => listenersByName[name]?.forEach((listener) => listener(event)),
  };
}
