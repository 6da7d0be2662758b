import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RecoilRoot } from 'recoil';

import { coreAtom } from './core.js';

// A request is always tried, and a failure is shown at once with its own retry button.
const TRY_ONCE = { networkMode: 'always', retry: false };

const createQueries = () =>
  new QueryClient({ defaultOptions: { queries: TRY_ONCE, mutations: TRY_ONCE } });

/** Launches the core, and gives the screens its stores and a cache of the server's answers. */
const StateProvider = ({ core, children }) => {
  const [queries] = useState(createQueries);

  useEffect(() => {
    core.launch();
    // The next person to sign in on this phone must not see what the last one fetched.
    return core.session.store.subscribe(({ user }) => {
      if (!user) queries.clear();
    });
  }, [core, queries]);

  return (
    <RecoilRoot initializeState={({ set }) => set(coreAtom, core)}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </RecoilRoot>
  );
};

export default StateProvider;
