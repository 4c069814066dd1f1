import type { StateSource } from '@/lib/utils/subscription';
import type { NetworkState } from '@/modules/model/network';

export type NetworkMonitor = StateSource<NetworkState> & {
  /** Resolves once `getState` reflects the phone's current network. */
  refreshState: () => Promise<void>;
};

/** A system dialog over the app, such as a permission prompt, counts as `foreground` on iOS. */
export type AppVisibility = 'foreground' | 'background';
export type VisibilityMonitor = StateSource<AppVisibility>;
