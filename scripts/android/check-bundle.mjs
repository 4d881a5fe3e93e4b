// Builds the release bundle as Gradle does, then checks its size and its modules.
import { statSync } from 'node:fs';
import path from 'node:path';
import {
  createOutputDirectory,
  readText,
  reportProblems,
  resolvePath,
  ROOT_DIRECTORY,
  runCommand,
} from './project.mjs';

const MAX_BYTECODE_BYTES = 3_750_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|e2e)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const outputDirectory = createOutputDirectory('bundle');
const bundlePath = path.join(outputDirectory, 'index.android.bundle');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = `${bundlePath}.hbc`;

runCommand(process.execPath, [
  'node_modules/react-native/cli.js',
  'bundle',
  '--platform=android',
  '--dev=false',
  '--minify=false',
  '--entry-file=index.js',
  `--bundle-output=${bundlePath}`,
  `--sourcemap-output=${sourceMapPath}`,
  `--assets-dest=${outputDirectory}`,
]);
runCommand(resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]), [
  '-w',
  '-emit-binary',
  '-O',
  '-output-source-map',
  '-out',
  bytecodePath,
  bundlePath,
]);

const bytecodeBytes = statSync(bytecodePath).size;
const modulePaths = JSON.parse(readText(sourceMapPath)).sources.map(source =>
  path.relative(ROOT_DIRECTORY, resolvePath(source)).replaceAll(path.sep, '/'),
);
console.log(`Hermes bytecode: ${formatMegabytes(bytecodeBytes)} from ${modulePaths.length} modules.`);

reportProblems(
  [
    ...(bytecodeBytes > MAX_BYTECODE_BYTES ? [`The limit is ${formatMegabytes(MAX_BYTECODE_BYTES)}.`] : []),
    ...modulePaths
      .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `The release bundle holds ${modulePath}`),
  ],
  'The bundle is within its limit and holds no development code.',
);
