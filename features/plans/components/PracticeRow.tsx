import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePracticeRecord } from '@/services/action-mode';
import { useNow } from '@/services/useNow';
import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { formatTimeAgo } from '@/shared/utils/dates';

export function PracticeRow({ planId }: { planId: string }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const { practisedAt } = usePracticeRecord(planId);
  return (
    <RowGroup>
      <ListRow
        icon="play"
        title="Do a practice run"
        subtitle={
          practisedAt ? `Last practised ${formatTimeAgo(practisedAt, now)}` : 'Not practised yet'
        }
        onPress={() => navigation.navigate('ActionMode', { planId, isPractice: true })}
      />
    </RowGroup>
  );
}
