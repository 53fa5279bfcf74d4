import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Services } from '../services';
import type { WalletState } from './store';

export const ServicesContext = createContext<Services | null>(null);

/** Screens change the wallet through these. The store follows by itself, after each commit. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('Services are used outside the open wallet');
  }
  return services;
}

export const useWallet = useSelector.withTypes<WalletState>();
