export const dashboard = {
  errors: {},
};
