import type { JobName } from '@unbolt/data/jobs';

import { deliverReplies } from './features/channels/deliverReplies';
import { fetchMail } from './features/channels/fetchMail';
import { importJob } from './features/imports/job';
import type { Job } from './jobs/Job';

export const jobs: Record<JobName, Job> = {
  deliverReplies,
  fetchMail,
  import: importJob,
};
