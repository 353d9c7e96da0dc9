export type AdsServices = object;
