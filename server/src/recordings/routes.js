import { approvalInput, recordingInput } from '@majung/rules/recordingInputs';

import { approveRecording, rejectRecording } from './decide.js';
import { listRecordings, markSeen, showRecording } from './read.js';
import { discardRecording, saveRecording } from './save.js';

export const recordingRoutes = [
  { call: 'POST /recordings', who: 'driver', body: recordingInput, handle: saveRecording },
  { call: 'POST /trips/:id/discard', who: 'driver', handle: discardRecording },
  { call: 'GET /recordings', who: 'staff', handle: listRecordings },
  { call: 'GET /recordings/:id', who: 'director', handle: showRecording },
  {
    call: 'POST /recordings/:id/approve',
    who: 'director',
    body: approvalInput,
    handle: approveRecording,
  },
  { call: 'POST /recordings/:id/reject', who: 'director', handle: rejectRecording },
  { call: 'POST /recordings/:id/seen', who: 'driver', handle: markSeen },
];
