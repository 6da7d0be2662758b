export const createUploads = () => ({});
