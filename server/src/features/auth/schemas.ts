import { z } from 'zod';
import { profileSchema } from '../profile/schemas.js';

export const CODE_LENGTH = 6;

const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][a-z\d-]+$/;
const EMAIL_MESSAGE = 'Enter a valid e-mail address.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail.`;

export const emailSchema = z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(254, { error: EMAIL_MESSAGE, abort: true })
    // Zod's default pattern rejects valid addresses, such as r&d@example.com.
    .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true }))
    .refine(email => TOP_LEVEL_DOMAIN_PATTERN.test(email), EMAIL_MESSAGE)
    .describe('Case and surrounding whitespace are ignored.');

const codeSchema = z
    .string(CODE_MESSAGE)
    .overwrite(code => code.replaceAll(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE)
    .meta({ description: 'Whitespace and hyphens are ignored.', minLength: CODE_LENGTH, maxLength: CODE_LENGTH });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema }).meta({ id: 'VerifyRequest' });

export const signInResultSchema = z.object({ token: z.string(), profile: profileSchema }).meta({ id: 'SignInResult' });

export type SignInResult = z.output<typeof signInResultSchema>;
