import { createContext, useContext } from 'react';
import type { Dependencies } from './Dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies failed: no DependenciesContext provider');
  }
  return dependencies;
}
