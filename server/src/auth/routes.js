import { instant, language, signInInput } from '@majung/rules/inputs';
import * as z from 'zod';

import { changeProfile, readProfile } from './profile.js';
import { refreshSession, signOut } from './sessions.js';
import { signIn } from './signIn.js';
import { limitSignIns } from './signInLimit.js';

const refreshInput = z.object({ refreshToken: z.string() });
const profileInput = z.object({ language, disclosureAgreedAt: instant }).partial();

export const authRoutes = [
  {
    call: 'POST /auth/login',
    who: 'anyone',
    before: limitSignIns,
    body: signInInput,
    handle: signIn,
  },
  { call: 'POST /auth/refresh', who: 'anyone', body: refreshInput, handle: refreshSession },
  { call: 'POST /auth/logout', who: 'staff', handle: signOut },
  { call: 'GET /me', who: 'staff', handle: readProfile },
  { call: 'PATCH /me', who: 'staff', body: profileInput, handle: changeProfile },
];
