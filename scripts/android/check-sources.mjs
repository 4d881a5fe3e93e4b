// Finds the broken references that only the Android build tools would otherwise report.
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  APPLICATION_ID,
  findCaptures,
  JVM_PACKAGES,
  listFiles,
  listJvmSources,
  MAIN_SOURCE_DIRECTORY,
  readText,
  reportProblems,
} from './project.mjs';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_FILES = listFiles('android/app/src/main/res', '.xml');
const KOTLIN_FILES = listFiles(MAIN_SOURCE_DIRECTORY, '.kt');

function findMissingManifestClasses() {
  const componentPattern = /<(?:application|activity|service|receiver)\s[^>]*?android:name="(.+?)"/g;
  return findCaptures(readText(MANIFEST_PATH), componentPattern)
    .filter(className => {
      const segments = className.split('.');
      const filePath = `${path.join(MAIN_SOURCE_DIRECTORY, ...segments)}.kt`;
      return !existsSync(filePath) || !new RegExp(`^class ${segments.at(-1)}\\b`, 'm').test(readText(filePath));
    })
    .map(className => `The manifest names the missing class ${className}`);
}

/** Returns names such as `string/app_name`. */
function getDefinedResources(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.basename(filePath, '.xml')}`];
  }
  const elements = [...readText(filePath).matchAll(/<(\w+) name="([\w.]+)"/g)];
  return elements.map(([, type, name]) => `${type}/${name}`);
}

function findMissingResources() {
  const definedResources = new Set(RESOURCE_FILES.flatMap(getDefinedResources));
  return [MANIFEST_PATH, ...RESOURCE_FILES, ...KOTLIN_FILES].flatMap(filePath => {
    const referencePattern = filePath.endsWith('.kt') ? /\bR\.(\w+\.\w+)/g : /[">]@(\w+\/\w+)/g;
    return findCaptures(readText(filePath), referencePattern)
      .map(reference => reference.replace('.', '/'))
      .filter(resource => !definedResources.has(resource))
      .map(resource => `${path.basename(filePath)} names the missing resource ${resource}`);
  });
}

function findMissingTranslations() {
  const defaultStrings = readText('android/app/src/main/res/values/strings.xml');
  const translatableNames = findCaptures(defaultStrings, /<string name="(\w+)">/g);
  return RESOURCE_FILES.filter(filePath => filePath.endsWith('strings.xml')).flatMap(filePath =>
    translatableNames
      .filter(name => !getDefinedResources(filePath).includes(`string/${name}`))
      .map(name => `${filePath} lacks the string ${name}`),
  );
}

function getImports(filePath) {
  return findCaptures(readText(filePath), /^import ([\w.]+)/gm);
}

function findPlatformImports() {
  const allowedPrefixes = ['java.', 'kotlin.', ...JVM_PACKAGES.map(name => `${APPLICATION_ID}.${name}.`)];
  return listJvmSources().flatMap(filePath =>
    getImports(filePath)
      .filter(name => !allowedPrefixes.some(prefix => name.startsWith(prefix)))
      .map(name => `${path.basename(filePath)} must run without Android, but imports ${name}`),
  );
}

function getTopLevelNames(filePath) {
  const source = readText(filePath);
  const [packageName] = findCaptures(source, /^package (.+)/gm);
  const declarationPattern =
    /^(?:(?:const|data|enum|fun|sealed) )?(?:class|interface|fun|val) (?:\w+\.)?(\w+)/gm;
  return findCaptures(source, declarationPattern).map(name => `${packageName}.${name}`);
}

function findUnresolvedProjectImports() {
  const generatedNames = [`${APPLICATION_ID}.R`, `${APPLICATION_ID}.codegen.NativeKioskSpec`];
  const definedNames = new Set([...generatedNames, ...KOTLIN_FILES.flatMap(getTopLevelNames)]);
  return KOTLIN_FILES.flatMap(filePath =>
    getImports(filePath)
      .filter(name => name.startsWith(`${APPLICATION_ID}.`) && !definedNames.has(name))
      .map(name => `${path.basename(filePath)} imports the missing declaration ${name}`),
  );
}

reportProblems(
  [
    ...findMissingManifestClasses(),
    ...findMissingResources(),
    ...findMissingTranslations(),
    ...findPlatformImports(),
    ...findUnresolvedProjectImports(),
  ],
  `Checked the manifest, ${RESOURCE_FILES.length} resource files and ${KOTLIN_FILES.length} Kotlin files.`,
);
