import type { Feature } from '../http/feature';

export const liveRoutes: Feature = () => Promise.resolve();
