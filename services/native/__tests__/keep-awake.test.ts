import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeKeepAwake } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

describe('nativeKeepAwake', () => {
  it('activates the lock under the given tag', async () => {
    await nativeKeepAwake.activate('shelter');

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('shelter');
  });

  it('deactivates the lock under the given tag', async () => {
    await nativeKeepAwake.deactivate('shelter');

    expect(deactivateKeepAwake).toHaveBeenCalledWith('shelter');
  });
});
