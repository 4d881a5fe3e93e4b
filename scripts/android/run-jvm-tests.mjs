import path from 'node:path';
import { compileKotlin } from './kotlin.mjs';
import { APPLICATION_ID, listFiles, resolvePath, runCommand, TEST_SOURCE_DIRECTORY } from './project.mjs';

const JAR_DIRECTORY = process.env.JAR_DIRECTORY ?? '/usr/share/java';
const JAR_NAMES = ['junit4.jar', 'hamcrest.jar', 'gson.jar'];

function getClassName(filePath) {
  const segments = path.relative(TEST_SOURCE_DIRECTORY, filePath).replace(/\.kt$/, '').split(path.sep);
  return [APPLICATION_ID, ...segments].join('.');
}

const classPath = compileKotlin({
  outputName: 'jvm-tests',
  sources: listFiles(TEST_SOURCE_DIRECTORY, '.kt'),
  classPath: [...JAR_NAMES.map(name => path.join(JAR_DIRECTORY, name)), resolvePath('test/fixtures')],
});
const testClassNames = listFiles(TEST_SOURCE_DIRECTORY, 'Test.kt').map(getClassName);
runCommand('java', ['-cp', classPath, 'org.junit.runner.JUnitCore', ...testClassNames]);
