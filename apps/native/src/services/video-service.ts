export type VideoService = object;
