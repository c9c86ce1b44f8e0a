/**
 * Work that a server does in the background, for one record. A job reads from
 * its record what is left to do, so running it twice does no harm.
 */
export type JobName = 'deliverReplies' | 'fetchMail' | 'import';
