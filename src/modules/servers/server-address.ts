import { IPv4, IPv6 } from 'ipaddr.js';

import { normalizeCharacters } from '@/lib/utils/text';
import { type PortRange, portRangeSchema, type Server } from '@/modules/model/server';
import { MAX_PORT_COUNT } from '@/modules/network/iperf3/ports';

const MAX_INPUT_LENGTH = 1000;
const MAX_HOST_LENGTH = 253;

const TYPOGRAPHIC_DASH_PATTERN = /[\u2010-\u2015\u2212]/g;
const QUOTE_PATTERN = /["'`\u2018\u2019\u201c\u201d]/g;
const CLIENT_OPTION_PATTERN = /\s(?:--?client[\s=]+|-c\s*)(\S+)/;
const PORT_OPTION_PATTERN = /\s(?:--?port[\s=]+|-p\s*)(\S+)/;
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

/** Undoes what keyboards, chat apps and web pages do to an address. */
function normalizeInput(text: string): string {
  return normalizeCharacters(text)
    .replace(QUOTE_PATTERN, '')
    .replace(TYPOGRAPHIC_DASH_PATTERN, '-')
    .trim();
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
  // iperf3's options are case-sensitive (-P is the stream count), unless all text is in capitals.
  const command = text === text.toUpperCase() ? text.toLowerCase() : text;
  const clientArgument = CLIENT_OPTION_PATTERN.exec(command)?.[1];
  if (clientArgument === undefined) return splitHostAndPort(text);

  const { hostText, portText } = splitHostAndPort(clientArgument);
  return { hostText, portText: PORT_OPTION_PATTERN.exec(command)?.[1] ?? portText };
}

function parseHost(text: string): ParseResult<string> {
  const host = text.trim().replace(/\.$/, '');
  if (host === '') return rejectValue('emptyHost');
  if (/\s/.test(host)) return rejectValue('hostContainsSpace');
  if (host.length > MAX_HOST_LENGTH) return rejectValue('hostTooLong');
  if (host.includes(':')) {
    return IPv6.isValid(host) ? acceptValue(host) : rejectValue('invalidIpAddress');
  }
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
  const [, firstText, lastText = firstText] = PORT_RANGE_PATTERN.exec(normalizeInput(text)) ?? [];
  const portRange = { first: Number(firstText), last: Number(lastText) };
  if (!portRangeSchema.safeParse(portRange).success) return rejectValue('invalidPort');
  if (portRange.last < portRange.first) return rejectValue('descendingPortRange');
  if (portRange.last - portRange.first >= MAX_PORT_COUNT) return rejectValue('tooManyPorts');
  return acceptValue(portRange);
}

/** Parses a host name or IP address with optional ports, a URL, or an `iperf3 -c` command. */
export function parseServerAddress(text: string): ParseResult<ParsedAddress> {
  if (text.length > MAX_INPUT_LENGTH) return rejectValue('hostTooLong');

  const { hostText, portText } = splitAddress(normalizeInput(text));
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
