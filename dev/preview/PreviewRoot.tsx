import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { App } from '@/app/App';

import type { Preview } from './create-preview';
import { Panel } from './Panel';

interface PreviewRootProps {
  preview: Preview;
  hasPanel: boolean;
}

export function PreviewRoot({ preview, hasPanel }: PreviewRootProps): ReactElement {
  const { isRunning } = useStore(preview.lifecycle);
  return (
    <div className="preview">
      <div className="phone">{isRunning && <App services={preview.services} />}</div>
      {hasPanel && <Panel preview={preview} />}
    </div>
  );
}
