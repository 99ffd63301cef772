import { useUser } from '../context/UserContext';
import { PROFILE } from '../data/account';
import { useLocalValue } from './useLocalValue';

export function useDisplayName(): string {
  const [profile] = useLocalValue(PROFILE);
  const user = useUser();
  return profile?.name ?? user.name ?? user.email;
}
