export const DATASET_NAMES = ['empty', 'sample', 'large'] as const;

export type DatasetName = (typeof DATASET_NAMES)[number];
