export * from './FailurePage';
