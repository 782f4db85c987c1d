// Runs the steps of the phone builds that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'native');
const PLATFORMS = ['android', 'ios'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const VOLUME_KEYS_SPEC_FILE = 'NativeVolumeKeysAndroidSpec.java';
// The flags of the Gradle release build, which keep debug information out of the bytecode.
const HERMESC_FLAGS = ['-w', '-emit-binary', '-O', '-output-source-map'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the standard output. Throws when the exit code is not 0. */
function runCommand(executable, commandArguments) {
  return execFileSync(executable, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]);
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native', 'cli.js');
  return runCommand(process.execPath, [cliPath, command, ...flags]);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function isNativeLibrary(packageName) {
  const fileNames = readdirSync(path.join(MODULES_DIRECTORY, packageName));
  return (
    packageName !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'))
  );
}

/** The CLI only warns about a package whose configuration it rejects, so check its result. */
function checkAutolinking() {
  const config = JSON.parse(runReactNative('config'));
  const { dependencies } = readJson(path.join(ROOT_DIRECTORY, 'package.json'));
  const nativePackages = Object.keys(dependencies).filter(isNativeLibrary);
  for (const platform of PLATFORMS) {
    if (!config.project[platform]) {
      throw new Error(`Native project not found: platform=${platform}`);
    }
    const unlinkedPackages = nativePackages.filter(
      packageName => !config.dependencies[packageName]?.platforms[platform],
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(`Not autolinked: platform=${platform}, packages=${unlinkedPackages}`);
    }
  }
  console.log(`config: ${nativePackages.length} native packages autolinked on both platforms`);
}

function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', { platform: 'all', outputPath });
  const generatedPaths = readdirSync(outputPath, { recursive: true });
  if (!generatedPaths.some(generatedPath => generatedPath.endsWith(VOLUME_KEYS_SPEC_FILE))) {
    throw new Error(`Codegen did not write ${VOLUME_KEYS_SPEC_FILE}: outputPath=${outputPath}`);
  }
  console.log('codegen: specs generated for both platforms');
}

function checkBundleSources(platform, sourcePaths) {
  const toolingPaths = sourcePaths
    .map(sourcePath => path.relative(ROOT_DIRECTORY, sourcePath))
    .filter(sourcePath => TOOLING_DIRECTORIES.includes(sourcePath.split(path.sep)[0]));
  if (toolingPaths.length > 0) {
    throw new Error(`Bundle contains tooling: platform=${platform}, modules=${toolingPaths}`);
  }
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  // As in the Gradle and Xcode builds, minification is left to the Hermes compiler.
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });
  const { sources } = readJson(sourceMapPath);
  checkBundleSources(platform, sources);

  const compilerDirectory = path.join(MODULES_DIRECTORY, 'hermes-compiler', 'hermesc');
  const compilerPath = path.join(compilerDirectory, HERMESC_BY_HOST[process.platform]);
  runCommand(compilerPath, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
