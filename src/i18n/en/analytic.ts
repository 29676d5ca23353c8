export const analytic = {};
