import type { Feature } from '../http/feature';

export const companyRoutes: Feature = () => Promise.resolve();
