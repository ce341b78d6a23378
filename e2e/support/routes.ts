import { readdirSync } from 'node:fs';

/** Taken from the route files, so that a new screen is checked without being listed. The ids are those of `seed`. */
export const PATHS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) =>
    `/${file}`
      .replaceAll('\\', '/')
      .replace('/(tabs)', '')
      .replace(/(\/index)?\.tsx$/, '')
      .replace(/\[(\w+)Id\]/g, '$1-1'),
  )
  .map((path) => path || '/')
  .sort();
