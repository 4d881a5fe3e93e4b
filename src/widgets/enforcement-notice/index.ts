export * from './EnforcementNotice';
