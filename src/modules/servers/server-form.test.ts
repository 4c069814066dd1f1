import { createCustomServer } from './custom-servers';
import { createServerFormInput, serverFormSchema } from './server-form';

function parseForm(overrides: object) {
  return serverFormSchema.safeParse({
    name: '',
    address: 'nas.local',
    ports: '5201',
    ...overrides,
  });
}

describe('serverFormSchema', () => {
  it('names an unnamed server after its host', () => {
    expect(parseForm({ name: '  ' }).data?.name).toBe('nas.local');
  });

  it('collapses white space in the name', () => {
    expect(parseForm({ name: ' Office   NAS ' }).data?.name).toBe('Office NAS');
  });

  it('uses port 5201 when the port field is empty', () => {
    expect(parseForm({ ports: ' ' }).data?.portRange).toEqual({ first: 5201, last: 5201 });
  });

  it('prefers a port in the address to the port field', () => {
    expect(parseForm({ address: 'nas.local:9000' }).data?.portRange).toEqual({
      first: 9000,
      last: 9000,
    });
  });

  it('reports an error on each invalid field', () => {
    const { error } = parseForm({ name: 'x'.repeat(81), address: '', ports: '0' });
    expect(error?.issues.map(({ path }) => path)).toEqual([['name'], ['address'], ['ports']]);
  });
});

describe('createServerFormInput', () => {
  it('leaves the name empty for a server that is named after its host', () => {
    const server = createCustomServer('id', {
      name: 'nas',
      host: 'nas',
      portRange: { first: 5201, last: 5203 },
    });
    expect(createServerFormInput(server)).toEqual({ name: '', address: 'nas', ports: '5201-5203' });
  });
});
