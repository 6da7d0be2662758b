export const messageJobs = [];
