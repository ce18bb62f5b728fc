export function importRoutes(): void {}
