export { createAndroidDependencies } from './createAndroidDependencies';
