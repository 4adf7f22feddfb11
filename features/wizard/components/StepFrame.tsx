import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Screen } from '@/shared/components/Screen';
import { ScreenTitle } from '@/shared/components/ScreenTitle';

import { WizardFooter, type PrimaryAction } from './WizardFooter';
import { WizardHeader } from './WizardHeader';

interface StepFrameProps extends Pick<ComponentProps<typeof Screen>, 'scrollRef'> {
  title: string;
  description: string;
  /** Replaces Next. */
  primaryAction?: PrimaryAction;
  children: ReactNode;
}

export function StepFrame({
  title,
  description,
  primaryAction,
  scrollRef,
  children,
}: StepFrameProps): ReactElement {
  return (
    <Screen
      scrollRef={scrollRef}
      header={<WizardHeader />}
      footer={<WizardFooter primaryAction={primaryAction} />}
    >
      <ScreenTitle variant="title" title={title} description={description} />
      {children}
    </Screen>
  );
}
