// Installs the system programs and fonts that the tests check PDFs and print files with.
import { installSystemPackages, isInstalled, TEST_TOOLS, type TestTool } from './web/system-packages';

const missing = (): TestTool[] =>
  (Object.keys(TEST_TOOLS) as TestTool[]).filter((tool) => !isInstalled(tool));

if (missing().length > 0) installSystemPackages(missing());
if (missing().length > 0) {
  console.error(
    `These could not be installed, so the tests that need them are skipped: ${missing().join(', ')}`,
  );
}
