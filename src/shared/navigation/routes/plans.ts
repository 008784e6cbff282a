export type PlanRoutes = {
  PlanList: undefined;
  PlanForm: { planId: string } | undefined;
};
