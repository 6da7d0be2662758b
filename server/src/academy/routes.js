import {
  driverInput,
  routeDetails,
  routeInput,
  stopDetails,
  studentInput,
} from '@majung/rules/academyInputs';
import { uuid } from '@majung/rules/inputs';
import * as z from 'zod';

import { setAbsence } from './absence.js';
import {
  addDriver,
  changeDriver,
  deactivateDriver,
  listDrivers,
  reissueDriverPin,
  unlockDriver,
} from './drivers.js';
import { addRoute, changeRoute, changeStop, deleteRoute } from './editRoutes.js';
import { addStudent, changeStudent, removeStudent } from './editStudents.js';
import { reissueGuardianLink } from './guardianLinks.js';
import { listRoutes, listTodaysRoutes, showRoute } from './readRoutes.js';
import { listStudents, showStudent } from './readStudents.js';
import { pageQuery, searchText } from '../http/paging.js';

const studentSearch = pageQuery(uuid).extend({ search: searchText });
const absence = z.object({ absent: z.boolean() });

export const academyRoutes = [
  { call: 'GET /drivers', who: 'director', handle: listDrivers },
  { call: 'POST /drivers', who: 'director', body: driverInput, handle: addDriver },
  {
    call: 'PATCH /drivers/:id',
    who: 'director',
    body: driverInput.partial(),
    handle: changeDriver,
  },
  { call: 'POST /drivers/:id/pin', who: 'director', handle: reissueDriverPin },
  { call: 'POST /drivers/:id/unlock', who: 'director', handle: unlockDriver },
  { call: 'POST /drivers/:id/deactivate', who: 'director', handle: deactivateDriver },

  { call: 'GET /routes', who: 'staff', handle: listRoutes },
  { call: 'GET /routes/today', who: 'driver', handle: listTodaysRoutes },
  { call: 'GET /routes/:id', who: 'staff', handle: showRoute },
  { call: 'POST /routes', who: 'director', body: routeInput, handle: addRoute },
  { call: 'PATCH /routes/:id', who: 'director', body: routeDetails.partial(), handle: changeRoute },
  { call: 'DELETE /routes/:id', who: 'director', handle: deleteRoute },
  { call: 'PATCH /stops/:id', who: 'director', body: stopDetails.partial(), handle: changeStop },

  { call: 'GET /students', who: 'director', query: studentSearch, handle: listStudents },
  { call: 'GET /students/:id', who: 'director', handle: showStudent },
  { call: 'POST /students', who: 'director', body: studentInput, handle: addStudent },
  {
    call: 'PATCH /students/:id',
    who: 'director',
    body: studentInput.partial(),
    handle: changeStudent,
  },
  { call: 'POST /students/:id/absence', who: 'director', body: absence, handle: setAbsence },
  { call: 'DELETE /students/:id', who: 'director', handle: removeStudent },
  { call: 'POST /guardians/:id/link', who: 'director', handle: reissueGuardianLink },
];
