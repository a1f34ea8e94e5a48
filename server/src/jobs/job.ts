import type { ServiceContext } from '../services/context';

/** A job can run more than once and on any instance, so `run` must be safe to repeat. */
export interface Job {
  name: string;
  /** A crontab expression in UTC. A run missed during downtime is made up once. */
  schedule?: string;
  runsAtStart?: boolean;
  /** Returns a summary for the log and for `admin run-job`. */
  run(context: ServiceContext, payload: unknown): Promise<object>;
}
