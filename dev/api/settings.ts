import { userInfo } from 'node:os';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const API_PORT = 3000;
export const CORS_PROXY_PORT = 3001;
export const SMTP_PORT = 2525;

export function getDevelopmentDatabaseUrl(): string {
    const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/plainfeed');
    // The default of psql. node-postgres reads $USER instead, which can be unset.
    url.username ||= process.env.PGUSER || userInfo().username;
    return url.href;
}

/** An `apiPort` of 0 selects a free port. */
export function createServerEnvironment(databaseUrl: string, smtpPort: number, apiPort: number): NodeJS.ProcessEnv {
    return {
        ...process.env,
        DATABASE_URL: databaseUrl,
        SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}`,
        MAIL_FROM: 'Plainfeed <support@plainfeed.test>',
        AUTH_SECRET: 'development-secret-for-loopback-only',
        LISTEN_HOST: LOOPBACK_ADDRESS,
        PORT: String(apiPort),
        TRUST_PROXY: '0',
    };
}
