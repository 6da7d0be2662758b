export const startDelivery = () => async () => {};
