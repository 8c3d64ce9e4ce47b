import type { Feature } from '../http/feature';

export const activityRoutes: Feature = () => Promise.resolve();
