/** `route` is `solver`, `solution`, `walk-through`, `check` or `graph`. */
export function getRequestPath(route, { solverId, mode, method, inputs }) {
  const query = Object.entries({ mode, method, inputs: JSON.stringify(inputs) })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `/${route}/${solverId}?${query}`;
}
