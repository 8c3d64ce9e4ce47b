import type { Feature } from '../http/feature';

export const verificationRoutes: Feature = () => Promise.resolve();
