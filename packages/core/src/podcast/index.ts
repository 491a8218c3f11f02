export * from './listeningProgress';
export * from './playbackTime';
