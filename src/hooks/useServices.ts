import { use } from 'react';

import { type Services, ServicesContext } from '../sync/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices() is called outside of App');
  return services;
}
