import type { Feature } from '../http/feature';

export const stockRoutes: Feature = () => Promise.resolve();
