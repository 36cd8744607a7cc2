export * from './aim';
export { bearingTowards, turnBetween, wholeDegrees } from './angles';
export { headingFrom, type Vector } from './heading';
export * from './link';
export * from './mountains';
export * from './peachBlossom';
export * from './samples';
export * from './track';
