import type { Feature } from '../http/feature';

export const victimRoutes: Feature = () => Promise.resolve();
