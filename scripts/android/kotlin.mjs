import path from 'node:path';
import { createOutputDirectory, listJvmSources, runCommand } from './project.mjs';

/** Compiles the Android-free packages together with `sources`, and returns the class path to run. */
export function compileKotlin({ outputName, sources, classPath = [] }) {
  const jarPath = path.join(createOutputDirectory(outputName), 'classes.jar');
  const classPathArgs = classPath.length > 0 ? ['-cp', classPath.join(path.delimiter)] : [];
  runCommand('kotlinc', [
    ...listJvmSources(),
    ...sources,
    ...classPathArgs,
    '-Werror',
    '-include-runtime',
    '-d',
    jarPath,
  ]);
  return [jarPath, ...classPath].join(path.delimiter);
}
