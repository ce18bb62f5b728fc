export function placeRoutes(): void {}
