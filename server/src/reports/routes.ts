import type { Feature } from '../http/feature';

export const reportRoutes: Feature = () => Promise.resolve();
