import type { JobName } from '@unbolt/data/jobs';

import type { Job } from './jobs/Job';

export const jobs: Record<JobName, Job> = {};
