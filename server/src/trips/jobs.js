export const tripJobs = [];
