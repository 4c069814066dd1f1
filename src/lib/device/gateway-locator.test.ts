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

  it.each([
    ['ar-EG', '١٩٢.٠.٢.١'],
    ['fa', '۱۹۲.۰.۲.۱'],
    ['bn', '১৯২.০.২.১'],
    ['mr', '१९२.०.२.१'],
    ['my', '၁၉၂.၀.၂.၁'],
  ])('reads an address that Android formatted in locale %s', async (_locale, address) => {
    getGatewayAddress.mockResolvedValue(address);
    const [endpoint] = await deviceGatewayLocator.getGatewayEndpoints();
    expect(endpoint?.host).toBe('192.0.2.1');
  });

  it.each([null, '٠.٠.٠.٠', '', '0.0.0.0', '192.0.2', 'error'])(
    'finds no gateway in %j',
    async (address) => {
      getGatewayAddress.mockResolvedValue(address);
      expect(await deviceGatewayLocator.getGatewayEndpoints()).toEqual([]);
    },
  );

  it('finds no gateway when the native call fails', async () => {
    getGatewayAddress.mockRejectedValue(new Error('Wi-Fi service unavailable'));
    expect(await deviceGatewayLocator.getGatewayEndpoints()).toEqual([]);
  });
});
