import { z } from 'zod';

import { i18n } from '@/i18n';
import { fieldLimits, type RouterResponse } from '@/services/api';
import { integerRule, optionalRule, passwordRule, textRule } from '@/shared/form/rules';

export const API_PORT = '8728';
export const API_TLS_PORT = '8729';

const limits = fieldLimits.RouterCreate;
// A DNS name or an IPv4 address, or an IPv6 address. The server validates each in full.
const HOST_PATTERN = /^([\w.-]*|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i;

/** The fields that Test connection sends. An empty `apiPassword` keeps the stored one. */
export const accessSchema = z.object({
  host: textRule(limits.host).regex(HOST_PATTERN, {
    error: () => i18n.t('routers.form.hostInvalid'),
  }),
  port: integerRule(limits.port, String),
  useTls: z.boolean(),
  resetCertificate: z.boolean(),
  apiUser: textRule(limits.apiUser),
  apiPassword: passwordRule({ maxLength: limits.apiPassword.maxLength }),
});

const routerSchema = accessSchema.extend({
  name: textRule(limits.name),
  isolationProfile: optionalRule(textRule(limits.isolationProfile)),
  defaultProfile: optionalRule(textRule(limits.defaultProfile)),
});

export type RouterFormValues = z.input<typeof routerSchema>;
export type RouterFormOutput = z.output<typeof routerSchema>;

interface Address {
  host: string;
  port: string | number;
  useTls: boolean;
  resetCertificate: boolean;
}

/** The server sends a stored password only to the address and certificate it was typed for. */
export function isPasswordRequired(address: Address, router?: RouterResponse): boolean {
  return (
    !router ||
    address.resetCertificate ||
    address.host.trim().toLowerCase() !== router.host ||
    Number(address.port) !== router.port ||
    address.useTls !== router.useTls
  );
}

/** Returns the schema for editing `router`, or for a new router without it. */
export function buildRouterSchema(router?: RouterResponse) {
  if (!router) return routerSchema.extend({ apiPassword: passwordRule(limits.apiPassword) });
  return routerSchema.refine(
    values => values.apiPassword !== '' || !isPasswordRequired(values, router),
    { path: ['apiPassword'], error: () => i18n.t('errors.router_password_required') },
  );
}
