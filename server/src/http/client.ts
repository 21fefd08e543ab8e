import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { selectLanguage } from '../i18n.js';

export function getLanguage(request: Request): string {
    return selectLanguage(request.acceptsLanguages());
}

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, because one subscriber controls a whole /64. */
export function getNetwork({ ip = '' }: Request): string {
    if (!ipaddr.isValid(ip)) {
        return ip;
    }
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
