import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const APPLICATION_ID = 'org.pinfold.launcher';

export function resolvePath(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

export const MAIN_SOURCE_DIRECTORY = resolvePath('android/app/src/main/java/org/pinfold/launcher');
export const TEST_SOURCE_DIRECTORY = resolvePath('android/app/src/test/java/org/pinfold/launcher');
/** The Kotlin packages that compile without Android. */
export const JVM_PACKAGES = ['enforcement', 'storage'];

export function readText(filePath) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function listFiles(directory, extension) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => resolvePath(directory, fileName))
    .sort();
}

export function listJvmSources() {
  return JVM_PACKAGES.flatMap(name => listFiles(path.join(MAIN_SOURCE_DIRECTORY, name), '.kt'));
}

/** Returns the first capture group of each match. */
export function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

/** Returns the empty directory `build/<name>`. */
export function createOutputDirectory(name) {
  const outputDirectory = resolvePath('build', name);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  return outputDirectory;
}

/** Exits this process if the command fails. */
export function runCommand(command, args) {
  const { error, status } = spawnSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  if (error) {
    console.error(`Cannot run ${command}: ${error.message}. docs/building.md lists the tools.`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function reportProblems(problems, successMessage) {
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
  console.log(successMessage);
}
