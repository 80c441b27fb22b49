import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../services';
import type { AppDispatch, RootState } from './store';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('The entry point must hand services to <App>.');
  }
  return services;
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
