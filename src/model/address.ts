import * as z from 'zod/mini';
import { trimPasted } from './fields';

const NAME_MAX = 253;
// Longer than any login line, so that no pattern below meets a huge paste.
const LINE_MAX = 1000;
// Underscores break RFC 1123, but containers and home routers hand them out.
const LABEL = /^\w([\w-]{0,61}\w)?$/;

function isIpv6(text: string): boolean {
  const bare = text.replace(/%[\w.-]+$/, '');
  const lastGroup = bare.lastIndexOf(':') + 1;
  const endsInIpv4 = z.regexes.ipv4.test(bare.slice(lastGroup));
  return z.regexes.ipv6.test(
    endsInIpv4 ? `${bare.slice(0, lastGroup)}0:0` : bare,
  );
}

export function isAddress(text: string): boolean {
  if (text.length > NAME_MAX) return false;
  if (text.includes(':')) return isIpv6(text);
  // Resolvers read `10.1` or `010.0.0.1` as some other address.
  if (/^[\d.]+$/.test(text)) return z.regexes.ipv4.test(text);
  return text
    .replace(/\.$/, '')
    .split('.')
    .every(label => LABEL.test(label));
}

interface AddressParts {
  address: string;
  port?: string;
  username?: string;
}

function splitDestination(text: string): AddressParts {
  const bare = text.replace(/^ssh:\/\/(.*?)\/?$/i, '$1');
  const at = bare.lastIndexOf('@');
  const place = bare.slice(at + 1);
  const [, address = place, port] =
    /^\[(.+)\](?::(\d+))?$/.exec(place) ?? /^([^:]+):(\d+)$/.exec(place) ?? [];
  return { address, port, username: at > 0 ? bare.slice(0, at) : undefined };
}

function splitCommand(words: string): AddressParts {
  const options: Record<string, string> = {};
  const destination = words.replace(
    /\s-([pli])\s*(\S+)/g,
    (_, flag: string, value: string) => {
      options[flag] ??= value;
      return '';
    },
  );
  const parts = splitDestination(destination.trim());
  return {
    address: parts.address,
    port: options.p ?? parts.port,
    username: options.l ?? parts.username,
  };
}

/**
 * Reads `user@host:port`, an `ssh://` URL or an `ssh` command line. What it
 * cannot read whole stays in `address`, for the form to refuse.
 */
export function splitAddress(pasted: string): AddressParts {
  const text = trimPasted(pasted);
  if (text.length > LINE_MAX) return { address: text };
  const [, words] = /^(?:\$\s*)?ssh(\s.+)$/i.exec(text) ?? [];
  const parts = words ? splitCommand(words) : splitDestination(text);
  // Neither `user:password` nor an unknown option may pass for a username.
  return isAddress(parts.address) && !/[\s:]/.test(parts.username ?? '')
    ? parts
    : { address: text };
}
