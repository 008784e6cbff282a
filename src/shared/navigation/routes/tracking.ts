export type TrackingRoutes = {
  /** An employee opens their own. `date` defaults to today. */
  StaffTrail: { userId: string; date?: string };
};
