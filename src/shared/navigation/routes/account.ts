export type AccountRoutes = {
  SignIn: undefined;
  ChangePassword: undefined;
  Company: undefined;
  StaffList: undefined;
  StaffForm: { userId?: string } | undefined;
};
