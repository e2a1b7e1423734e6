/** A Node resolve hook for the app's `@/` imports. */
export function resolve(specifier, context, nextResolve) {
  if (!specifier.startsWith('@/')) {
    return nextResolve(specifier, context);
  }

  const url = new URL(`../../src/${specifier.slice('@/'.length)}.js`, import.meta.url).href;

  return { format: 'module', shortCircuit: true, url };
}
