import type { Feature } from '../http/feature';

export const lossCaseRoutes: Feature = () => Promise.resolve();
