import { fireEventAsync, screen } from '@testing-library/react-native';

import { createCustomServer } from '@/modules/servers/custom-servers';
import { advanceTime, enterText, pressButton, renderApp } from '@tests/support/render-app';
import { createSpeedPhone, storeSettings } from '@tests/support/speed-phone';

const NAS = createCustomServer('nas', {
  name: 'NAS',
  host: 'nas.test',
  portRange: { first: 5201, last: 5201 },
});

async function renderForm(buttonName: 'Add server' | 'Edit NAS') {
  const { services } = createSpeedPhone();
  storeSettings(services, { customServers: [NAS], selectedServerId: NAS.id });
  await renderApp(services);
  await pressButton(/NAS/);
  await pressButton(buttonName);
  return services;
}

describe('server form', () => {
  it('adds and selects a server from a pasted command', async () => {
    await renderForm('Add server');
    await enterText('Host', 'iperf3 -c Office.test -p 5201-5210');
    await pressButton('Save');
    expect(screen.getByRole('radio', { name: /office\.test:5201-5210/ })).toBeChecked();
  });

  it('moves a pasted port into the port field', async () => {
    await renderForm('Add server');
    await enterText('Host', '[2001:db8::1]:5202');
    await fireEventAsync(screen.getByLabelText('Host'), 'endEditing');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('2001:db8::1');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('5202');
  });

  it.each([
    ['Host', '', 'Enter the server’s host name or IP address.'],
    ['Host', 'a b', 'A host can’t contain spaces.'],
    ['Port', '0', 'The port must be a number from 1 to 65535.'],
    ['Port', '65536', 'The port must be a number from 1 to 65535.'],
  ])('shows a field error for %s %j', async (label, text, message) => {
    await renderForm('Edit NAS');
    await enterText(label, text);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('applies the options of a pasted command after its host has replaced it', async () => {
    await renderForm('Add server');
    await enterText('Host', 'iperf3 -Rc office.test -P 2 -t 7');
    await fireEventAsync(screen.getByLabelText('Host'), 'endEditing');
    await pressButton('Apply options');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByText('TCP · 2 streams · 7 s · Download only')).toBeOnTheScreen();
  });

  it('names the flags that it cannot apply', async () => {
    await renderForm('Add server');
    await enterText('Host', 'iperf3 -c office.test -w 2M --bidir');
    expect(screen.getByText('-w, --bidir: Wayping has no such option.')).toBeOnTheScreen();
  });

  it('refuses a server that is already in the list', async () => {
    await renderForm('Add server');
    await enterText('Host', 'NAS.test:5201');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('You already have this server, as “NAS”.');
  });

  it('clears the search when a server is added', async () => {
    await renderForm('Add server');
    await pressButton('Back');
    await enterText('Search servers', 'Atlantis');
    await pressButton('Add server');
    await enterText('Host', 'office.test');
    await pressButton('Save');
    expect(screen.getByLabelText('Search servers')).toHaveDisplayValue('');
  });

  it('clears the failure of a server that is corrected', async () => {
    const { services } = createSpeedPhone();
    storeSettings(services, { customServers: [NAS], selectedServerId: NAS.id });
    await renderApp(services);
    await pressButton(/^Start/);
    await advanceTime(20_000);
    await pressButton('All servers');
    await pressButton('Edit NAS');
    await enterText('Port', '5300');
    await pressButton('Save');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  });

  it('replaces an edited server', async () => {
    await renderForm('Edit NAS');
    await enterText('Port', '5300');
    await pressButton('Save');
    expect(screen.getByRole('radio', { name: /NAS/ })).toHaveTextContent(/nas\.test:5300/);
  });

  it('selects a nearby server after the selected one is removed', async () => {
    await renderForm('Edit NAS');
    await pressButton('Remove server');
    await pressButton('Remove');
    await advanceTime(1000);
    expect(screen.queryByText('NAS')).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Near/ })).toBeChecked();
  });

  it('asks before discarding typed text', async () => {
    await renderForm('Add server');
    await enterText('Host', 'office.test');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('office.test');
  });

  it('closes without saving when the user discards the changes', async () => {
    await renderForm('Edit NAS');
    await enterText('Port', '5300');
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByRole('radio', { name: /NAS/ })).toHaveTextContent(/nas\.test:5201/);
  });

  it('says when the server could not be written to disk', async () => {
    const services = await renderForm('Edit NAS');
    services.fileStore.setDiskFull(true);
    await pressButton('Save');
    expect(await screen.findByText('Couldn’t save that change')).toBeOnTheScreen();
  });
});
