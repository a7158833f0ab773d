export function useRunLifecycle(): void {}
