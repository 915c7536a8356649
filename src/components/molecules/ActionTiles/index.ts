export * from './ActionTiles';
