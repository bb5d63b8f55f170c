export function useDeepLinks() {}
