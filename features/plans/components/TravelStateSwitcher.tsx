import { useState, type ReactElement } from 'react';

import type { AustralianState } from '@/domain/regions';
import type { StoredPlan } from '@/services/plans';
import { Button } from '@/shared/components/Button';
import { RowGroup } from '@/shared/components/Card';
import { RadioRow } from '@/shared/components/SelectionRows';
import { Sheet } from '@/shared/components/Sheet';
import { STATES } from '@/shared/generated/reference';

import { useWarningsState } from '../hooks/useWarningsState';

const STATE_CODES = Object.keys(STATES) as AustralianState[];

/** Switches the official links to another state. Renders nothing unless the plan is Travelling. */
export function TravelStateSwitcher({
  storedPlan,
}: {
  storedPlan: StoredPlan;
}): ReactElement | null {
  const { state, selectTravelState } = useWarningsState(storedPlan);
  const [isOpen, setIsOpen] = useState(false);
  if (storedPlan.plan.scenario !== 'Travelling') return null;

  function handleSelect(selectedState: AustralianState): void {
    selectTravelState(selectedState);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        label={state ? `Not in ${state}? Change state` : 'Choose a state'}
        variant="secondary"
        size="small"
        icon="map-pin"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Where are you now?"
        message="This changes the official site. Your plan stays the same."
      >
        <RowGroup role="radiogroup" aria-label="State or territory">
          {STATE_CODES.map((code) => (
            <RadioRow
              key={code}
              title={STATES[code].name}
              isChecked={code === state}
              onPress={() => handleSelect(code)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
