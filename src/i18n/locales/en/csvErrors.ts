export const csvErrors = {};
