/** Runs the queued jobs and returns the code in the latest mail. */
export async function receiveCode(campus) {
  await campus.jobQueue.executeQueuedJobs(campus.context);
  return campus.mailSender.sentMails.at(-1).text.match(/\d{6}/)[0];
}
