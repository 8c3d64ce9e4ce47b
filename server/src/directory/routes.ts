import type { Feature } from '../http/feature';

export const directoryRoutes: Feature = () => Promise.resolve();
