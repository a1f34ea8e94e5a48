import type { UpdateProfileRequest, User } from '@tabelou/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { updateProfile } from '@/services/api/account.api';
import { updateCurrentUser } from '@/stores/session-store';

export function useProfileMutation(): UseMutationResult<User, Error, UpdateProfileRequest> {
  return useMutation({ mutationFn: updateProfile, onSuccess: updateCurrentUser });
}
