/** Access to what the entry point handed in. */

import { useContext } from 'react';
import { type HandedIn, HandedInContext } from '../contexts/HandedInContext';

const useHandedIn = (): HandedIn => {
  const handedIn = useContext(HandedInContext);
  if (!handedIn) {
    throw new Error('This component must be mounted inside App');
  }
  return handedIn;
};

export const useServices = (): HandedIn['services'] => useHandedIn().services;

export const usePlatformViews = (): HandedIn['views'] => useHandedIn().views;
