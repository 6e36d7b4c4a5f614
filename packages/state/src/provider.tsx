import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Provider, useSelector } from 'react-redux';

import type { RootState } from './rootState';
import type { AppStore } from './store';

const AppStoreContext = createContext<AppStore | null>(null);

export function StateProvider({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <AppStoreContext.Provider value={store}>
      <Provider store={store.redux}>{children}</Provider>
    </AppStoreContext.Provider>
  );
}

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('This hook needs a StateProvider above it.');
  return store;
}

export const useAppSelector = useSelector.withTypes<RootState>();
