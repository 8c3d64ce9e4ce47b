import type { Feature } from '../http/feature';

export const discrepancyRoutes: Feature = () => Promise.resolve();
