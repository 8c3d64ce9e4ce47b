import type { Feature } from '../http/feature';

export const jobRoutes: Feature = () => Promise.resolve();
