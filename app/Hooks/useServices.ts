import {createContext, useContext} from 'react';
import type {Device} from '../Models/Device';
import type {Services} from '../Services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices needs the providers of createApp');
  }
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
