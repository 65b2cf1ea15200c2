import { availableParallelism } from 'node:os';

// A worker keeps up to 13 connections on 4 cores, and PostgreSQL allows 100 by default. The worker
// beyond the core count runs while another one waits for I/O.
export const MAX_WORKER_COUNT = Math.min(5, availableParallelism() + 1);
