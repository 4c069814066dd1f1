import type { StateSource } from '@/lib/utils/subscription';
import type { PointReading } from '@/modules/model/measurement-point';
import type { NetworkState } from '@/modules/model/network';
import type { Endpoint } from '@/modules/network/sockets/sockets';

/** The ID needs precise location access, and only Android reveals the band. */
export type AccessPoint = Pick<PointReading, 'accessPointId' | 'band'>;

export type NetworkMonitor = StateSource<NetworkState> & {
  /** Resolves once `getState` reflects the phone's current network. */
  refreshState: () => Promise<void>;
  /** Not part of the state, because roaming fires no event and keeps every connection. */
  readAccessPoint: () => Promise<AccessPoint>;
};

/** A system dialog over the app, such as a permission prompt, counts as `foreground` on iOS. */
export type AppVisibility = 'foreground' | 'background';
export type VisibilityMonitor = StateSource<AppVisibility>;

export type GatewayLocator = {
  /** The Wi-Fi gateway's address with each port worth trying; empty when it is unknown. */
  getGatewayEndpoints: () => Promise<Endpoint[]>;
};

export type Locale = {
  /** BCP 47, such as `pt-BR`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** IANA name, such as `Europe/Amsterdam`. */
  timeZone: string | null;
  uses24HourClock: boolean;
  usesMiles: boolean;
};
