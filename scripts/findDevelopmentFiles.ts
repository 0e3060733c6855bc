export interface Lockfile {
  /** Keyed by the package's directory. `dev` marks a package that only devDependencies require. */
  packages: Record<string, { dev?: boolean; devOptional?: boolean }>;
}

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test'];
const TEST_FILE_PATTERN = /\.test\.tsx?$/;
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Returns the members of `paths`, which are relative to the project root, that must not ship. */
export function findDevelopmentFiles(paths: string[], lockfile: Lockfile): string[] {
  return paths.filter(path => {
    const packageDirectory = PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0];
    if (packageDirectory) {
      // devOptional marks a devDependency that is also an optional peer, such as react-native-web.
      const { dev, devOptional } = lockfile.packages[packageDirectory] ?? {};
      return dev || devOptional;
    }
    return (
      TEST_FILE_PATTERN.test(path) ||
      DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(`${directory}/`))
    );
  });
}
