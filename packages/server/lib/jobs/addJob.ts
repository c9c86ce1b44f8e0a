import { sql } from 'kysely';

export const jobKey = (name: string, id: string) => `${name} ${id}`;

/** A subject waits for a job once, however often it is added. */
export const addJob = (name: string, companyId: string, id: string) => sql`
  select from graphile_worker.add_job(
    ${name}, ${JSON.stringify({ companyId, id })}::json, job_key => ${jobKey(name, id)},
    flags => array[${name}::text]
  )`;
