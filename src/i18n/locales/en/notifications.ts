export const notifications = {
  errors: {},
};
