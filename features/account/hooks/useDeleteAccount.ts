import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionCommands } from '@/services/session';

const MUTATION_KEY = ['deleteAccount'];

export function useDeleteAccount(): UseMutationResult<void, Error, { keepLocalCopies: boolean }> {
  return useMutation({ mutationKey: MUTATION_KEY, mutationFn: useSessionCommands().deleteAccount });
}

export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
