import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { queryClient } from '../api/queryClient';
import { PageBannerContext } from '../components/shared';
import { SyncBanner } from '../components/sync/SyncBanner';

import { loadServices, type ServiceOptions, type Services, ServicesContext } from './services';

const BANNER = <SyncBanner />;

interface Props extends ServiceOptions {
  children: ReactNode;
}

/** Draws its children once the stored sign-in and the outbox have been read. */
export function ServicesProvider({ children, ...given }: Props): ReactElement | null {
  const [options] = useState(given);
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void loadServices(options).then(setServices), [options]);
  useEffect(() => services?.start(), [services]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PageBannerContext value={BANNER}>{children}</PageBannerContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
