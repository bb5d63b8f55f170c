export const expensesRoutes = {};
