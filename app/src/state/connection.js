import { useRecoilValue } from 'recoil';

import { field, mirror } from './mirror.js';

const connection = mirror('connection', (core) => core.connection.store);
const online = field(connection, 'online');

/** Whether the phone has a connection. */
export const useOnline = () => useRecoilValue(online);
