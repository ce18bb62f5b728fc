export function tripRoutes(): void {}
