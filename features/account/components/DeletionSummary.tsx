import type { ReactElement } from 'react';

import { RowGroup } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

export function DeletionSummary(): ReactElement {
  return (
    <>
      <SectionHeader title="Deleted straight away" />
      <RowGroup>
        <ListRow icon="file-text" tone="neutral" title="Every plan in your account" />
        <ListRow icon="user" tone="neutral" title="Your email, name and settings" />
        <ListRow icon="send" tone="neutral" title="The list of who you’ve emailed" />
      </RowGroup>
      <SectionHeader title="Not deleted" />
      <RowGroup>
        <ListRow icon="mail" tone="neutral" title="Emails and PDFs you’ve shared" />
        <ListRow
          icon="tablet"
          tone="neutral"
          title="Copies on your other devices"
          subtitle="Each one will ask whether to keep them"
        />
      </RowGroup>
    </>
  );
}
