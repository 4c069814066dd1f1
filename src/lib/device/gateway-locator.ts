import { IPv4 } from 'ipaddr.js';
import { NetworkInfo } from 'react-native-network-info';

import type { GatewayLocator } from '@/modules/device/device-state';

import { deviceLogger } from './logger';

/** DNS comes first, because iOS exempts the network's DNS server from its Local Network prompt. */
const GATEWAY_PORTS = [53, 80, 443];

/** What Android reports on a network without an IPv4 gateway. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';

/** The zero of each script that is some locale's default for numbers. One to nine follow it. */
const ZERO_CODE_POINTS = {
  arabic: 0x0660,
  persian: 0x06f0,
  nko: 0x07c0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  olChiki: 0x1c50,
};

function convertToAsciiDigit(character: string): string {
  const digit = Object.values(ZERO_CODE_POINTS)
    .map((zeroCodePoint) => character.charCodeAt(0) - zeroCodePoint)
    .find((offset) => offset >= 0 && offset <= 9);
  return digit === undefined ? character : String(digit);
}

export const deviceGatewayLocator: GatewayLocator = {
  getGatewayEndpoints: async () => {
    const address = await NetworkInfo.getGatewayIPAddress().catch((error: unknown) => {
      deviceLogger.logError('getGatewayIPAddress failed', error);
      return null;
    });
    // Android formats the address with the digits of the phone's locale (RNNetworkInfo.java).
    const host = Array.from(address ?? '', convertToAsciiDigit).join('');
    if (host === UNSPECIFIED_ADDRESS || !IPv4.isValidFourPartDecimal(host)) return [];
    return GATEWAY_PORTS.map((port) => ({ host, port }));
  },
};
