import type { ServiceOrigins } from '../../src/filters/origins';

export const FIXTURE_ORIGINS: ServiceOrigins = {
    photo: 'http://localhost:4001',
    video: 'http://localhost:4002',
};
