import type { Feature } from '../http/feature';

export const staffRoutes: Feature = () => Promise.resolve();
