export const sync = {
  errors: {},
};
