import type { Feature } from '../http/feature';

export const notificationRoutes: Feature = () => Promise.resolve();
