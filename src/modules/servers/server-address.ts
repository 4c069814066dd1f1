import { IPv4, IPv6 } from 'ipaddr.js';

import { type PortRange, portRangeSchema, type Server } from '@/modules/model/server';
import { MAX_PORT_COUNT } from '@/modules/network/iperf3/ports';

import { parseIperf3Commands } from './iperf3-command';
import { normalizePastedText } from './pasted-text';

const MAX_INPUT_LENGTH = 1000;
const MAX_HOST_LENGTH = 253;

const URL_PATTERN = /^[a-z][a-z\d+.-]*:\/\/([^/?#]*)/;
const BRACKETED_HOST_PATTERN = /^\[(.*)\](?::(.*))?$/;
const HOST_LABEL_PATTERN = /^(?!-)[\w-]{0,62}\w$/;
const NUMERIC_HOST_PATTERN = /^\d+(\.\d+)*$/;
const PORT_RANGE_PATTERN = /^(\d+)(?:\s*-\s*(\d+))?$/;

export type AddressError =
  | 'emptyHost'
  | 'hostContainsSpace'
  | 'hostTooLong'
  | 'invalidHostName'
  | 'invalidIpAddress'
  | 'missingZone'
  | 'invalidPort'
  | 'descendingPortRange'
  | 'tooManyPorts';

export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; error: AddressError };

/** `portRange` is null when the text names no port. */
type ParsedAddress = { host: string; portRange: PortRange | null };

type AddressParts = { hostText: string; portText?: string };

function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

function rejectValue(error: AddressError): ParseResult<never> {
  return { isValid: false, error };
}

function splitHostAndPort(text: string): AddressParts {
  const lowerCaseText = text.toLowerCase();
  const authority = URL_PATTERN.exec(lowerCaseText)?.[1] ?? lowerCaseText.replace(/\/$/, '');
  const [, bracketedHost, bracketedPort] = BRACKETED_HOST_PATTERN.exec(authority) ?? [];
  if (bracketedHost !== undefined) return { hostText: bracketedHost, portText: bracketedPort };

  const [hostText = '', portText, ...ipv6Groups] = authority.split(':');
  return ipv6Groups.length > 0 ? { hostText: authority } : { hostText, portText };
}

function splitAddress(text: string): AddressParts {
  const [command] = parseIperf3Commands(text);
  if (command === undefined) return splitHostAndPort(text);

  const { hostText, portText } = splitHostAndPort(command.client);
  return { hostText, portText: command.port ?? portText };
}

function parseIpv6Address(host: string): ParseResult<string> {
  if (!IPv6.isValid(host)) return rejectValue('invalidIpAddress');
  const address = IPv6.parse(host);
  const lacksZone = address.range() === 'linkLocal' && !address.zoneId;
  return lacksZone ? rejectValue('missingZone') : acceptValue(host);
}

function parseHost(text: string): ParseResult<string> {
  const host = text.trim().replace(/\.$/, '');
  if (host === '') return rejectValue('emptyHost');
  if (/\s/.test(host)) return rejectValue('hostContainsSpace');
  if (host.length > MAX_HOST_LENGTH) return rejectValue('hostTooLong');
  if (host.includes(':')) return parseIpv6Address(host);
  if (NUMERIC_HOST_PATTERN.test(host)) {
    // Devices display 192.168.001.010, which a resolver would read as octal.
    const address = host.split('.').map(Number).join('.');
    return IPv4.isValidFourPartDecimal(address)
      ? acceptValue(address)
      : rejectValue('invalidIpAddress');
  }
  const isHostName = host.split('.').every((label) => HOST_LABEL_PATTERN.test(label));
  return isHostName ? acceptValue(host) : rejectValue('invalidHostName');
}

/** Parses `5201` or `5201-5210`. */
export function parsePortRange(text: string): ParseResult<PortRange> {
  const [, firstText, lastText = firstText] =
    PORT_RANGE_PATTERN.exec(normalizePastedText(text)) ?? [];
  const portRange = { first: Number(firstText), last: Number(lastText) };
  if (!portRangeSchema.safeParse(portRange).success) return rejectValue('invalidPort');
  if (portRange.last < portRange.first) return rejectValue('descendingPortRange');
  if (portRange.last - portRange.first >= MAX_PORT_COUNT) return rejectValue('tooManyPorts');
  return acceptValue(portRange);
}

/** Parses a host name or IP address with optional ports, a URL, or an `iperf3 -c` command. */
export function parseServerAddress(text: string): ParseResult<ParsedAddress> {
  if (text.length > MAX_INPUT_LENGTH) return rejectValue('hostTooLong');

  const { hostText, portText } = splitAddress(normalizePastedText(text));
  const host = parseHost(hostText);
  if (!host.isValid) return host;
  if (portText === undefined) return acceptValue({ host: host.value, portRange: null });

  const portRange = parsePortRange(portText);
  return portRange.isValid
    ? acceptValue({ host: host.value, portRange: portRange.value })
    : portRange;
}

export function formatPortRange({ first, last }: PortRange): string {
  return first === last ? String(first) : `${first}-${last}`;
}

/** Returns a key that is equal for every notation of the same host and ports. */
export function createAddressKey({ host, portRange }: Pick<Server, 'host' | 'portRange'>): string {
  const canonicalHost = IPv6.isValid(host) ? IPv6.parse(host).toNormalizedString() : host;
  return formatServerAddress({ host: canonicalHost, portRange });
}

export function formatServerAddress({
  host,
  portRange,
}: Pick<Server, 'host' | 'portRange'>): string {
  return `${host.includes(':') ? `[${host}]` : host}:${formatPortRange(portRange)}`;
}

/** The line under a server's name: its city and host, or the address that the user entered. */
export function describeServer(server: Server): string {
  return server.city === null ? formatServerAddress(server) : `${server.city} · ${server.host}`;
}
