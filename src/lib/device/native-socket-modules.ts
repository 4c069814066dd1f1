// The undocumented native interfaces of react-native-tcp-socket and react-native-udp. Both are
// pinned exactly, and the contract tests compare these calls with the libraries' own JavaScript.
/* eslint max-params: ['error', 5] -- The native modules dictate these signatures. */

export type NativeEventSource<Events> = {
  addListener<Name extends keyof Events & string>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): { remove: () => void };
};

/** On Android, every method but `connect` and `destroy` throws natively for a destroyed `id`. */
export type NativeTcpModule = {
  connect: (id: number, host: string, port: number, options: { connectTimeout: number }) => void;
  setNoDelay: (id: number, isEnabled: boolean) => void;
  write: (id: number, base64: string, messageId: number) => void;
  pause: (id: number) => void;
  resume: (id: number) => void;
  destroy: (id: number) => void;
};

export type NativeTcpEvents = {
  connect: { id: number; connection: { remoteAddress: string } };
  data: { id: number; data: string };
  written: { id: number; msgId: number; err?: string | null };
  end: { id: number };
  close: { id: number };
  error: { id: number; error: string | null };
};

export type NativeTcp = { module: NativeTcpModule; events: NativeEventSource<NativeTcpEvents> };

/** `error` is null or absent on success, a string on iOS and an object on Android. */
export type NativeUdpCallback = (error?: unknown) => void;

export type NativeUdpModule = {
  createSocket: (id: number, options: { type: 'udp4' | 'udp6' }) => void;
  bind: (
    id: number,
    port: number,
    address: string | null,
    options: object,
    callback: NativeUdpCallback,
  ) => void;
  send: (
    id: number,
    base64: string,
    port: number,
    host: string,
    callback: NativeUdpCallback,
  ) => void;
  close: (id: number, callback: NativeUdpCallback) => void;
};

/**
 * `port` is the sender's. `ts` is whole Unix milliseconds, read on Android's receiver thread
 * (UdpSockets.java, `didReceiveData`) and on iOS's main queue (UdpSockets.m, `onData`).
 */
export type NativeDatagram = { data: string; address: string; port: number; ts: string };
export type NativeUdpEvents = Record<`udp-${number}-data`, NativeDatagram>;

export type NativeUdp = { module: NativeUdpModule; events: NativeEventSource<NativeUdpEvents> };
