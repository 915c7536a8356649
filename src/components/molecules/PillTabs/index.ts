export * from './PillTabs';
