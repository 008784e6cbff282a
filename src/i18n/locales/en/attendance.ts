export const attendance = {
  errors: {},
};
