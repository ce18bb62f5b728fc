export function attentionRoutes(): void {}
