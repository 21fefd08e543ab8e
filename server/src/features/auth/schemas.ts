import { z } from 'zod';
import { failWithMessage } from '../../validation.js';
import { profileSchema } from '../profile/schemas.js';

export const CODE_LENGTH = 6;

const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][a-z\d-]+$/;
const INVALID_EMAIL = failWithMessage('fields.invalidEmail');
const INVALID_CODE = failWithMessage('fields.invalidCode');

export const emailSchema = z
    .string(INVALID_EMAIL)
    .trim()
    .toLowerCase()
    .max(254, INVALID_EMAIL)
    // Zod's default pattern rejects valid addresses, such as r&d@example.com.
    .check(z.email({ pattern: z.regexes.html5Email, ...INVALID_EMAIL }))
    .refine(email => TOP_LEVEL_DOMAIN_PATTERN.test(email), INVALID_EMAIL)
    .describe('Case and surrounding whitespace are ignored.');

const codeSchema = z
    .string(INVALID_CODE)
    .overwrite(code => code.replaceAll(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), INVALID_CODE)
    .meta({ description: 'Whitespace and hyphens are ignored.', minLength: CODE_LENGTH, maxLength: CODE_LENGTH });

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema }).meta({ id: 'VerifyRequest' });

export const signInResultSchema = z.object({ token: z.string(), profile: profileSchema }).meta({ id: 'SignInResult' });

export type SignInResult = z.output<typeof signInResultSchema>;
