export const serveSockets = () => async () => {};
