import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { holdUserData } from '../data/holdUserData';
import type { SignedInUser } from '../data/session/Session';
import type { UserData } from '../data/UserData';
import { useRuntime } from './RuntimeContext';
import { useRequired } from './useRequired';

const UserDataContext = createContext<UserData | null>(null);
const UserContext = createContext<SignedInUser | null>(null);

/** Give it the user's id as its key, so that nothing carries over from another user. */
export function UserProvider({
  user,
  children,
}: PropsWithChildren<{ user: SignedInUser }>) {
  const runtime = useRuntime();
  const [userAtStart] = useState(user);
  const [data, setData] = useState<UserData>();

  useEffect(() => {
    const { opened, release } = holdUserData(runtime, userAtStart);
    opened.then(
      setData,
      // Thrown in render, so that the error boundary offers Retry.
      error =>
        setData(() => {
          throw error;
        }),
    );
    return () => {
      void release();
    };
  }, [runtime, userAtStart]);

  return (
    data && (
      <UserDataContext value={data}>
        <UserContext value={user}>{children}</UserContext>
      </UserDataContext>
    )
  );
}

export function useUserData(): UserData {
  return useRequired(UserDataContext);
}

export function useUser(): SignedInUser {
  return useRequired(UserContext);
}
