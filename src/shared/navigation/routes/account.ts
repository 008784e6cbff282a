export type AccountRoutes = {
  SignIn: undefined;
  ChangePassword: undefined;
  Company: undefined;
  StaffList: undefined;
  StaffDetail: { userId: string };
  StaffForm: { userId: string } | undefined;
};
