export const routers = {
  errors: {},
};
