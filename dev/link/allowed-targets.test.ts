import { createTargetResolver } from './allowed-targets';

describe('the target resolver', () => {
  it.each([
    ['localhost', '127.0.0.1'],
    ['127.0.0.2', '127.0.0.2'],
    ['::1', '::1'],
  ])('resolves %s to %s', (host, expectedAddress) => {
    expect(createTargetResolver()(host)).toBe(expectedAddress);
  });

  it.each(['iperf.test', '127.0.0.1.test', '192.0.2.1', '2001:db8::1', '0.0.0.0', '10.77.0.2', ''])(
    'refuses "%s"',
    (host) => {
      expect(createTargetResolver()(host)).toBeNull();
    },
  );

  it('adds only the benchmark subnet when asked to', () => {
    const resolveTarget = createTargetResolver({ allowBenchmarkNetwork: true });
    expect(['10.77.0.2', '10.77.1.2'].map(resolveTarget)).toEqual(['10.77.0.2', null]);
  });
});
