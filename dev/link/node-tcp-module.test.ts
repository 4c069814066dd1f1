import type { NativeTcpEvents } from '@/lib/device/native-socket-modules';
import { startTcpListener } from '@tests/support/tcp-listener';

import { createTargetResolver } from './allowed-targets';
import { createNodeTcpModule } from './node-tcp-module';

let listener: Awaited<ReturnType<typeof startTcpListener>>;
beforeEach(async () => {
  listener = await startTcpListener();
});
afterEach(() => listener.stop());

function createModule(resolveTarget = createTargetResolver()) {
  const { module, events } = createNodeTcpModule(resolveTarget);

  function waitForEvent(name: keyof NativeTcpEvents, id: number) {
    return new Promise((resolve) =>
      events.addListener(name, (event) => event.id === id && resolve(event)),
    );
  }

  function connectSocket(id: number) {
    module.connect(id, listener.host, listener.port, { connectTimeout: 10_000 });
    return Promise.race([waitForEvent('connect', id), waitForEvent('error', id)]);
  }

  function destroySocket(id: number) {
    module.destroy(id);
    return waitForEvent('close', id);
  }

  return { module, connectSocket, destroySocket };
}

describe('the Node TCP module', () => {
  it('throws for a destroyed id, as Android does', async () => {
    const { module, connectSocket, destroySocket } = createModule();
    await connectSocket(1);
    await destroySocket(1);
    expect(() => module.write(1, 'AQID', 0)).toThrow('No socket with id 1');
  });

  it('throws when a paused socket is destroyed, which leaks a thread on Android', async () => {
    const { module, connectSocket, destroySocket } = createModule();
    await connectSocket(1);
    module.pause(1);
    expect(() => module.destroy(1)).toThrow('leaks its reader thread');
    module.resume(1);
    await destroySocket(1);
  });

  it('starts only two connects at a time, as Android does', async () => {
    const resolveTarget = jest.fn(createTargetResolver());
    const { connectSocket, destroySocket } = createModule(resolveTarget);
    const connects = Promise.all([1, 2, 3].map(connectSocket));
    await new Promise(process.nextTick);
    expect(resolveTarget).toHaveBeenCalledTimes(2);
    await connects;
    await Promise.all([1, 2, 3].map(destroySocket));
  });

  it('reports a target that the resolver refuses as an unknown host', async () => {
    expect(await createModule(() => null).connectSocket(1)).toEqual({
      id: 1,
      error: 'Unable to resolve host "127.0.0.1": not loopback',
    });
  });
});
