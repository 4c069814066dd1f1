import { NetworkInfo } from 'react-native-network-info';

import { deviceGatewayLocator } from './gateway-locator';

const getGatewayAddress = jest.spyOn(NetworkInfo, 'getGatewayIPAddress');

describe('the device gateway locator', () => {
  it('offers ports 53, 80 and 443 of the gateway, in that order', async () => {
    getGatewayAddress.mockResolvedValue('192.0.2.1');
    expect(await deviceGatewayLocator.getGatewayEndpoints()).toEqual([
      { host: '192.0.2.1', port: 53 },
      { host: '192.0.2.1', port: 80 },
      { host: '192.0.2.1', port: 443 },
    ]);
  });

  it.each([null, '', '0.0.0.0', '192.0.2', 'error'])('finds no gateway in %j', async (address) => {
    getGatewayAddress.mockResolvedValue(address);
    expect(await deviceGatewayLocator.getGatewayEndpoints()).toEqual([]);
  });

  it('finds no gateway when the native call fails', async () => {
    getGatewayAddress.mockRejectedValue(new Error('Wi-Fi service unavailable'));
    expect(await deviceGatewayLocator.getGatewayEndpoints()).toEqual([]);
  });
});
