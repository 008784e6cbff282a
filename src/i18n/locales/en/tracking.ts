export const tracking = {
  errors: {},
};
