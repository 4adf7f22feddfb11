import type { KeepAwakeGateway } from '@/shared/types/keep-awake';

interface FakeKeepAwake extends KeepAwakeGateway {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate(tag) {
      activeTags.add(tag);
      return Promise.resolve();
    },
    deactivate(tag) {
      activeTags.delete(tag);
      return Promise.resolve();
    },
  };
}
