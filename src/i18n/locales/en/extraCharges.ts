export const extraCharges = {};
