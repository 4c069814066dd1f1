import { createCustomServer, findDuplicateServer } from './custom-servers';

function buildServer(id: string, host: string, port = 5201) {
  return createCustomServer(id, { name: id, host, portRange: { first: port, last: port } });
}

const NAS = buildServer('nas', '2001:db8::1');

describe('findDuplicateServer', () => {
  it('finds the same address in another notation', () => {
    expect(findDuplicateServer([NAS], buildServer('new', '2001:0db8:0::1'))).toBe(NAS);
  });

  it('allows another port on the same host', () => {
    expect(findDuplicateServer([NAS], buildServer('new', NAS.host, 5202))).toBeNull();
  });

  it('allows an edit that keeps the address', () => {
    expect(findDuplicateServer([buildServer('copy', NAS.host), NAS], NAS)).toBeNull();
  });
});
