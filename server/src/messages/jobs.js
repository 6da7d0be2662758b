import { sendUnshown } from './fallback.js';

export const messageJobs = [{ name: 'send what was not shown', everyMs: 2000, run: sendUnshown }];
