import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { getWarningsState, type AustralianState } from '@/domain/regions';
import type { StoredPlan } from '@/services/plans';
import { useSettings } from '@/services/settings';

interface WarningsState {
  state: AustralianState | null;
  selectTravelState: (state: AustralianState) => void;
}

/**
 * The state whose official links apply: a traveller's choice, then the plan's, then the user's.
 * The choice is shared by every screen until the app closes, and never edits the plan.
 */
export function useWarningsState(storedPlan: StoredPlan | undefined): WarningsState {
  const { region } = useSettings();
  const queryClient = useQueryClient();
  const queryKey = ['travelState', storedPlan?.id];
  const { data: travelState } = useQuery<AustralianState>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const plan = storedPlan?.plan;
  const selectedState = plan?.scenario === 'Travelling' ? travelState : undefined;

  return {
    state: getWarningsState(selectedState ?? plan?.property.state, region),
    selectTravelState: (state) => void queryClient.setQueryData(queryKey, state),
  };
}
