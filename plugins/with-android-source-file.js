const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

/**
 * Writes `contents` to `relativePath` in android/app/src, for files that no built-in mod covers.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ relativePath: string, contents: string }>}
 */
const withAndroidSourceFile = (config, { relativePath, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, contents);
      return modConfig;
    },
  ]);

module.exports = withAndroidSourceFile;
