const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];

function isDevelopmentSource(path: string): boolean {
  const segments = path.split('/');
  return (
    !segments.includes('node_modules') &&
    segments.some((segment) => DEVELOPMENT_DIRECTORIES.includes(segment))
  );
}

/** Keeps stand-ins out of a release. `sourcePaths` are relative to the repository root. */
export function assertNoDevelopmentSources(bundleName: string, sourcePaths: string[]): void {
  const forbiddenPaths = sourcePaths.filter(isDevelopmentSource);
  if (forbiddenPaths.length > 0) {
    throw new Error(
      [`The ${bundleName} bundle includes development code:`, ...forbiddenPaths].join('\n  '),
    );
  }
}
