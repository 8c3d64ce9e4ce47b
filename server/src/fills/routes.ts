import type { Feature } from '../http/feature';

export const fillRoutes: Feature = () => Promise.resolve();
