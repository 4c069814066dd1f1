import { z } from 'zod';

export const networkTypeSchema = z.enum(['wifi', 'cellular', 'other', 'none']);
export type NetworkType = z.infer<typeof networkTypeSchema>;

export type NetworkState = {
  /** `none` means that there is no link. A link without internet access keeps its own type. */
  type: NetworkType;
  carrierOrSsid: string | null;
  /** The phone's address on Wi-Fi; null on other networks and when unknown. */
  ipAddress: string | null;
};

/** `other` is usually a VPN, which hides the network that carries it. */
export function mayUseCellularData(networkType: NetworkType): boolean {
  return networkType === 'cellular' || networkType === 'other';
}
