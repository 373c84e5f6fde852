import { useAction } from '@/shared/hooks/useAction';
import { useMember } from '@/shared/hooks/useMember';
import { signOut } from '../../infrastructure/auth';

export const useAccount = () => ({ member: useMember(), signingOut: useAction(signOut) });
