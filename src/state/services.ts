import { createContext, useState } from 'react';

import type { Services } from '@/core/services';

import { useRequiredContext } from './required-context';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

/** Returns one UUID for the component's lifetime, so that saving twice creates one row. */
export function useUuid(): string {
  const { crypto } = useServices();
  return useState(() => crypto.createUuid())[0];
}
