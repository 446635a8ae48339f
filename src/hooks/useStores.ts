import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Records } from '../model/records';
import type { Stores } from '../stores/createStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores needs a StoresContext above it');
  return stores;
}

export function useRecords<Part>(select: (records: Records) => Part): Part {
  return useStore(useStores().records.state, select);
}
