import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRefreshContent } from './useContent';

/** A guest has no socket, so tab focus is when they receive newly published content. */
export function useRefreshContentOnFocus(): void {
  const isFocused = useIsFocused();
  const handleFocus = useEffectEvent(useRefreshContent());

  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
}
