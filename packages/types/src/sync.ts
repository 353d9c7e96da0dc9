export const MAX_EDITS_PER_BATCH = 500;
