export function dashboardRoutes(): void {}
