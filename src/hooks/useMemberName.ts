import { useUser } from '../context/UserContext';
import { FORMER_MEMBER } from '../domain/approvals';
import { useRecords } from './useRecords';

/** Gives a function that names someone of the open workspace, to follow a word such as "by". */
export function useMemberName(): (userId: string | null | undefined) => string {
  const ownId = useUser().id;
  const members = useRecords('members');
  return userId =>
    userId === ownId
      ? 'you'
      : members.find(member => member.userId === userId)?.name ??
        FORMER_MEMBER.toLowerCase();
}
