export const tickets = {
  errors: {},
};
