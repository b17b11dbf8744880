export {applyDelta} from './applyDelta';
export {buildIndex, buildIndexInSteps} from './Build/buildIndex';
export type {Steps} from './Build/steps';
export {isIntact} from './Format/envelope';
export {restoreIndex, saveIndex, type SearchIndex} from './Format/layout';
export type * from './models';
export {highlight} from './Results/highlight';
export {locationsOf} from './Results/locations';
export {otherCentersWithMatch, search} from './search';
