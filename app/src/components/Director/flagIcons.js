/** The icon of each flag that the server raises on a running trip. */
export const FLAG_ICONS = { silent: 'access-point-off', permission: 'map-marker-off' };
