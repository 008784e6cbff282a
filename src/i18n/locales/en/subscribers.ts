export const subscribers = {
  errors: {},
};
