/** Receives the finished share of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
