import type { Feature } from '../http/feature';

export const authRoutes: Feature = () => Promise.resolve();
