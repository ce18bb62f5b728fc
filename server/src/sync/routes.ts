export function syncRoutes(): void {}
