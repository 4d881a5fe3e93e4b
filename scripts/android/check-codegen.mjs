// Runs React Native's codegen, then compares the generated Java class with the Kotlin module.
import path from 'node:path';
import {
  createOutputDirectory,
  findCaptures,
  listFiles,
  MAIN_SOURCE_DIRECTORY,
  readText,
  reportProblems,
  runCommand,
} from './project.mjs';

const KOTLIN_TYPES = { boolean: 'Boolean', double: 'Double', void: 'Unit' };

function generateSpecSource() {
  const { name, jsSrcsDir, android } = JSON.parse(readText('package.json')).codegenConfig;
  const outputDirectory = createOutputDirectory('codegen');
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runCommand(process.execPath, [
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    '--platform=android',
    schemaPath,
    jsSrcsDir,
  ]);
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-specs-cli.js',
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${outputDirectory}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ]);
  return listFiles(outputDirectory, 'Spec.java').map(readText).join('\n');
}

function toKotlinType(javaType) {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

/** Returns signatures such as `launchApp(packageName: String, promise: Promise): Unit`. */
function getAbstractSignatures(javaSource) {
  const methods = [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)];
  return methods.map(([, returnType, name, javaParameters]) => {
    const parameters = javaParameters.replace(
      /(\w+) (\w+)/g,
      (_, type, parameterName) => `${parameterName}: ${toKotlinType(type)}`,
    );
    return `${name}(${parameters}): ${toKotlinType(returnType)}`;
  });
}

function getOverrideSignatures(kotlinSource) {
  const methods = [...kotlinSource.matchAll(/override fun (\w+\(.*?\))(?:: (\w+))?/g)];
  return methods.map(([, declaration, returnType = 'Unit']) => `${declaration}: ${returnType}`);
}

const specSource = generateSpecSource();
const moduleSource = readText(path.join(MAIN_SOURCE_DIRECTORY, 'bridge/KioskModule.kt'));
const abstractSignatures = getAbstractSignatures(specSource);
const overrideSignatures = getOverrideSignatures(moduleSource);
const emitterNames = findCaptures(specSource, /void (emit\w+)\(/g);

reportProblems(
  [
    ...(abstractSignatures.length === 0 ? ['Codegen generated no abstract method'] : []),
    ...abstractSignatures
      .filter(signature => !overrideSignatures.includes(signature))
      .map(signature => `KioskModule does not override ${signature}`),
    ...emitterNames
      .filter(name => !moduleSource.includes(`${name}(`))
      .map(name => `KioskModule never calls ${name}`),
  ],
  `KioskModule implements ${abstractSignatures.length} methods and ${emitterNames.length} events.`,
);
