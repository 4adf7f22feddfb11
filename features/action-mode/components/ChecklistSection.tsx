import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Checklist } from '@/domain/action-checklists';
import type { TaskTicks } from '@/services/action-mode';
import { AppText } from '@/shared/components/AppText';

import { ActionHeading } from './ActionHeading';
import { LargeChoiceRow } from './LargeRow';

interface ChecklistSectionProps {
  checklist: Checklist;
  ticks: TaskTicks;
}

export function ChecklistSection({ checklist, ticks }: ChecklistSectionProps): ReactElement {
  const { title, note, tasks } = checklist;
  const { tickedTaskIds, toggleTask } = ticks;
  const tickedCount = tasks.filter((task) => tickedTaskIds.includes(task.id)).length;
  return (
    <View>
      <ActionHeading title={title} detail={`${tickedCount} of ${tasks.length}`} />
      {note ? (
        <AppText variant="lead" color="caution">
          {note}
        </AppText>
      ) : null}
      {tasks.map((task) => (
        <LargeChoiceRow
          key={task.id}
          role="checkbox"
          title={task.label}
          detail={task.detail}
          isChecked={tickedTaskIds.includes(task.id)}
          onPress={() => toggleTask(task.id)}
        />
      ))}
    </View>
  );
}
