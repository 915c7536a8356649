export * from './SegmentBar';
