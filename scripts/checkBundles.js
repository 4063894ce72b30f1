const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = 'dist/native/_expo/static/js';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|bench)\/|^\/(?!node_modules\/).*\/__tests__\//;

/** Fails if a production bundle, as listed by its source map, contains a fake or a test module. */
function checkBundle(platform) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The source maps in ${directory} do not list /App.tsx.`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`);
}

['ios', 'android'].forEach(checkBundle);
