import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { createAuth } from '../services/session';

const AuthContext = createContext(null);
const SessionContext = createContext(null);

/** `signIn`, `signUp`, `signOut`, `deleteAccount`, and if the last session `expired` or `signedOut`. */
export const useAuth = () => use(AuthContext);

/** The signed-in user's session, or null. */
export const useSession = () => use(SessionContext);

export function SessionProvider({ children }) {
  const [auth] = useState(createAuth);
  const { ready, session, ended } = useSyncExternalStore(auth.subscribe, auth.getState);

  useEffect(() => {
    auth.start();
    return auth.stop;
  }, [auth]);

  if (!ready) return null;
  return (
    <AuthContext
      value={{ ...auth, expired: ended === 'expired', signedOut: ended === 'signedOut' }}
    >
      <SessionContext value={session}>
        {session ? (
          <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
        ) : (
          children
        )}
      </SessionContext>
    </AuthContext>
  );
}
