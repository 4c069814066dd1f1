import { z } from 'zod';

import { nameSchema } from '@/modules/model/name-schema';
import type { Server } from '@/modules/model/server';
import { MAX_NAME_LENGTH } from '@/modules/model/test-record';
import { MAX_PORT_COUNT } from '@/modules/network/iperf3/ports';

import {
  type AddressError,
  formatPortRange,
  parsePortRange,
  type ParseResult,
  parseServerAddress,
} from './server-address';

export const DEFAULT_PORT_TEXT = '5201';

const ERROR_MESSAGES: Record<AddressError, string> = {
  emptyHost: 'Enter the server’s host name or IP address.',
  hostContainsSpace: 'A host can’t contain spaces.',
  hostTooLong: 'That is too long for a host name.',
  invalidHostName: 'Use letters a–z, digits and hyphens, with single dots between them.',
  invalidIpAddress: 'That isn’t a valid IP address.',
  missingZone:
    'An fe80 address works only with this phone’s network interface after it: %en0 on an iPhone, %wlan0 on Android. Or use the server’s other address.',
  invalidPort: 'The port must be a number from 1 to 65535.',
  descendingPortRange: 'Put the lower port first.',
  tooManyPorts: `A range can have up to ${MAX_PORT_COUNT} ports.`,
};

function createParsedField<Value>(
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) return result.value;
    context.addIssue(ERROR_MESSAGES[result.error]);
    return z.NEVER;
  });
}

/** A port pasted into the host field takes precedence over the port field. */
export const serverFormSchema = z
  .object({
    name: nameSchema,
    address: createParsedField(parseServerAddress),
    ports: createParsedField((text) => parsePortRange(text.trim() || DEFAULT_PORT_TEXT)),
  })
  .transform(({ name, address, ports }) => ({
    name: name || address.host.slice(0, MAX_NAME_LENGTH),
    host: address.host,
    portRange: address.portRange ?? ports,
  }));
export type ServerFormInput = z.input<typeof serverFormSchema>;
export type ServerFormOutput = z.output<typeof serverFormSchema>;

/** A server that is named after its host gets an empty name field, so its name follows an edit. */
export function createServerFormInput(server: Server | undefined): ServerFormInput {
  if (server === undefined) return { name: '', address: '', ports: DEFAULT_PORT_TEXT };
  return {
    name: server.name === server.host ? '' : server.name,
    address: server.host,
    ports: formatPortRange(server.portRange),
  };
}
