export * from './limit';
export * from './mp3';
export * from './queue';
export * from './tracks';
