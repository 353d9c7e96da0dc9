export { getSurnames } from './authorNames';
export { findTitleIssue, type TitleIssue } from './findTitleIssue';
export { matchSpineReads, type SpineMatch } from './matchSpineReads';
export { getTokenWeight, normalizeText, normalizeTitle } from './normalizeTitle';
export { TitleMatcher, type TitleMatch } from './TitleMatcher';
export { createTitlePatterns, type WantedTitle } from './titlePatterns';
export { getSimilarity } from './similarity';
