import type { Feature } from '../http/feature';

export const custodyRoutes: Feature = () => Promise.resolve();
