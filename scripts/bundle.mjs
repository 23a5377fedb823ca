// Builds and checks the release bundles. Needs neither Xcode nor the Android SDK.
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import reactNativeConfig from '../react-native.config.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 4_500_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|__tests__|e2e)\/|(^|\/)node_modules\/(react-native-web|msw)\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. Prints it only if the command fails. */
function runCommand(command, args) {
  const {error, status, stdout, stderr} = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed: status=${status}\n${error ?? stdout + stderr}`,
    );
  }
  return stdout;
}

function runReactNative(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...args,
  ]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkAutolinking(platform, linkedDependencies) {
  const unlinkedNames = Object.keys(readJson('package.json').dependencies)
    .filter(name => existsSync(`node_modules/${name}/android`))
    .filter(
      name =>
        reactNativeConfig.dependencies[name]?.platforms[platform] !== null,
    )
    .filter(name => !linkedDependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Autolinking omits native packages: platform=${platform}, packages=${unlinkedNames}`,
    );
  }
}

function checkCodegen(platform) {
  const outputPath = `build/codegen-${platform}`;
  rmSync(outputPath, {recursive: true, force: true});
  runReactNative('codegen', {platform, outputPath});
}

function checkSources(sourceMapPath) {
  const forbiddenSources = readJson(sourceMapPath)
    .sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`,
    );
  }
}

// Does not throw, so that one run reports the size of both bundles.
function checkSize(bundlePath) {
  const {size} = statSync(bundlePath);
  console.log(`${bundlePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BUNDLE_BYTES) {
    console.error(
      `${bundlePath} is too large: size=${size}, MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    );
    process.exitCode = 1;
  }
}

function buildBundle(platform) {
  const bundlePath = `build/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });
  checkSources(sourceMapPath);
  checkSize(bundlePath);
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=build/${platform}.hbc`,
    bundlePath,
  ]);
}

process.chdir(path.resolve(import.meta.dirname, '..'));
mkdirSync('build', {recursive: true});
const {dependencies} = JSON.parse(runReactNative('config'));
for (const platform of PLATFORMS) {
  checkAutolinking(platform, dependencies);
  checkCodegen(platform);
  buildBundle(platform);
}
