// Runs every step of a native build that needs neither Xcode nor the Android SDK.
const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native-check');
const PLATFORMS = ['ios', 'android'];
const BACKEND_URL = 'https://backend.example';
const FORBIDDEN_DIRECTORIES = ['backend', 'dev', 'test'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const getPackagePath = (...segments) =>
  path.join(ROOT_DIRECTORY, 'node_modules', ...segments);

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const runReactNativeCli = args =>
  execFileSync(
    process.execPath,
    [getPackagePath('react-native', 'cli.js'), ...args],
    {cwd: ROOT_DIRECTORY, env: {...process.env, BACKEND_URL}, encoding: 'utf8'},
  );

const listNativePackages = () =>
  Object.keys(dependencies).filter(
    name =>
      fs.existsSync(getPackagePath(name, 'android')) ||
      fs.existsSync(getPackagePath(name, 'platforms', 'android')),
  );

const checkAutolinking = platform => {
  const config = JSON.parse(
    runReactNativeCli(['config', '--platform', platform]),
  );
  const unlinkedPackages = listNativePackages().filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert.ok(config.project[platform], `No ${platform} project found`);
  assert.equal(
    unlinkedPackages.length,
    0,
    `Not autolinked on ${platform}: ${unlinkedPackages}`,
  );
};

const checkCodegen = platform => {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);

  const generatedPaths = fs.readdirSync(outputPath, {recursive: true});
  const missingSpecs = listNativePackages()
    .map(name => readJson(getPackagePath(name, 'package.json')))
    .flatMap(({codegenConfig}) => codegenConfig?.name ?? [])
    .filter(specName => !generatedPaths.some(file => file.includes(specName)));
  assert.equal(
    missingSpecs.length,
    0,
    `No ${platform} codegen output for: ${missingSpecs}`,
  );
};

const checkBundleContents = bundlePath => {
  const sourcePaths = readJson(`${bundlePath}.map`).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_DIRECTORIES.includes(sourcePath.split(path.sep)[0]),
  );
  assert.ok(sourcePaths.includes('App.tsx'), `${bundlePath} lacks App.tsx`);
  assert.equal(
    forbiddenPaths.length,
    0,
    `${bundlePath} must not contain: ${forbiddenPaths}`,
  );
  assert.ok(
    fs.readFileSync(bundlePath, 'utf8').includes(BACKEND_URL),
    `BACKEND_URL is not inlined in ${bundlePath}`,
  );
};

const checkReleaseBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `assets-${platform}`)}`,
  ]);
  checkBundleContents(bundlePath);
  execFileSync(
    getPackagePath(
      'hermes-compiler',
      'hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
};

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const check of [checkAutolinking, checkCodegen, checkReleaseBundle]) {
  for (const platform of PLATFORMS) {
    check(platform);
    console.log(`${check.name} passed for ${platform}`);
  }
}
