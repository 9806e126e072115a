/** The answer to a system prompt. Change it with `localStorage['permission.location'] = 'denied'`. */
export function getSimulatedPermission(name: string): string {
  return localStorage.getItem(`permission.${name}`) ?? 'granted';
}
