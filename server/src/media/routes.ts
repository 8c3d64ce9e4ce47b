import type { Feature } from '../http/feature';

export const mediaRoutes: Feature = () => Promise.resolve();
