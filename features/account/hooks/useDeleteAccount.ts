import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hideMessage } from 'react-native-flash-message';

import { useSessionCommands } from '@/services/session';

import { showError } from '../error-messages';

const MUTATION_KEY = ['deleteAccount'];

export function useDeleteAccount(): UseMutationResult<void, Error, { keepLocalCopies: boolean }> {
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: useSessionCommands().deleteAccount,
    // An earlier attempt's error must not linger over the result.
    onSuccess: () => hideMessage(),
    onError: showError,
  });
}

export function useIsDeletingAccount(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
