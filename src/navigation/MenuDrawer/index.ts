export * from './MenuDrawer';
