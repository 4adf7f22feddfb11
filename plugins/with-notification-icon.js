const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the `notification_icon` drawable that reminder notifications name as their small icon. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
