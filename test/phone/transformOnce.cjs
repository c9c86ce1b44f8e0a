const { hash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const metro = require(require('../../App/metro.config.js').transformerPath);

/** All that Metro and Babel fill in for a platform. */
const PLATFORM = /Platform|EXPO_OS/;

/** Metro's own transformer, but the second platform reuses each file that cannot come out differently. */
module.exports = {
  getCacheKey: metro.getCacheKey,
  async transform(config, root, file, source, options) {
    const transform = () =>
      metro.transform(config, root, file, source, options);
    if (options.type === 'asset' || PLATFORM.test(source)) return transform();

    const kept = path.join(process.env.SHARED_FOLDER, hash('sha1', file));
    if (fs.existsSync(kept)) return JSON.parse(fs.readFileSync(kept, 'utf8'));
    const result = await transform();
    fs.writeFileSync(kept, JSON.stringify(result));
    return result;
  },
};
