import type { Service } from './settings';

export type ServiceOrigins = Record<Service, string>;

export const SERVICE_ORIGINS: ServiceOrigins = {
    photo: 'https://www.instagram.com',
    video: 'https://m.youtube.com',
};
