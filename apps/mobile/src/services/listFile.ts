export type ListFileServices = object;
