import { availableParallelism } from 'node:os';

// Each worker runs a server, and PostgreSQL allows 100 connections by default.
export const MAX_WORKER_COUNT = Math.min(4, availableParallelism());
