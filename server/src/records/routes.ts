import type { Feature } from '../http/feature';

export const recordRoutes: Feature = () => Promise.resolve();
