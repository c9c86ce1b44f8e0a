const fs = require('node:fs');
const path = require('node:path');

const babel = require('babel-jest').default.createTransformer({
  configFile: path.join(__dirname, '../../App/babel.config.js'),
});

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

/** Workers start on the same files, so one that has been beaten to a file gives the other a moment. */
function claimOrWait(kept) {
  try {
    fs.mkdirSync(`${kept}.claimed`);
  } catch {
    const nothing = new Int32Array(new SharedArrayBuffer(4));
    for (let naps = 0; naps < 200 && !fs.existsSync(kept); naps++) {
      Atomics.wait(nothing, 0, 0, 10);
    }
  }
}

/** Jest keeps a cache for each project, and would compile every file three times to the same code. */
module.exports = {
  getCacheKey,
  process(source, file, options) {
    const folder = path.join(options.config.cacheDirectory, 'babel-once');
    const kept = path.join(folder, getCacheKey(source, file, options));
    fs.mkdirSync(folder, { recursive: true });
    claimOrWait(kept);
    if (fs.existsSync(kept)) return JSON.parse(fs.readFileSync(kept, 'utf8'));

    const { code, map } = babel.process(source, file, options);
    // Another worker must never read half a file.
    const draft = `${kept}.${process.pid}`;
    fs.writeFileSync(draft, JSON.stringify({ code, map }));
    fs.renameSync(draft, kept);
    return { code, map };
  },
};
