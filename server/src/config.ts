import { z } from 'zod';

const proxyHopCountSchema = z.string().trim().regex(/^\d+$/).transform(Number);

/** Express rejects a prefix length of 0. */
const subnetSchema = z.union([z.cidrv4(), z.cidrv6()]).refine(subnet => !subnet.endsWith('/0'));

const proxyAddressesSchema = z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), subnetSchema, z.enum(['loopback', 'uniquelocal'])])));

export const databaseConfigSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).describe('a postgres:// URL'),
});

export const mailConfigSchema = z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).describe('an smtp:// or smtps:// URL'),
    MAIL_FROM: z
        .string()
        .regex(/^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/)
        .describe('an e-mail address, or "Name <address>"'),
});

export const serverConfigSchema = z.object({
    ...databaseConfigSchema.shape,
    ...mailConfigSchema.shape,
    AUTH_SECRET: z.string().min(32).describe('at least 32 random characters'),
    PORT: z.coerce.number().int().min(0).max(65_535).describe('an integer from 0 to 65535'),
    LISTEN_HOST: z.union([z.ipv4(), z.ipv6()]).optional().describe('an IP address'),
    TRUST_PROXY: z
        .union([proxyHopCountSchema, proxyAddressesSchema])
        .describe('the number of reverse proxies (0 for none), or their comma-separated addresses and subnets'),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Names every missing or invalid variable. Values can be secrets, so the error never includes them. */
export function parseConfig<Shape extends Record<string, z.ZodType>>(
    schema: z.ZodObject<Shape>,
    environment: NodeJS.ProcessEnv,
): z.output<z.ZodObject<Shape>> {
    const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
    const result = schema.safeParse(variables);
    if (result.success) {
        return result.data;
    }
    const problems = Object.keys(z.flattenError(result.error).fieldErrors).map(
        name => `${name} is ${name in variables ? 'invalid' : 'missing'}: expected ${schema.shape[name]?.description}.`,
    );
    throw new Error(problems.join('\n'));
}
