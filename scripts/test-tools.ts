// Installs the system programs and fonts that the tests check PDFs and print files with.
import { installSystemPackages, isInstalled, TEST_TOOLS, type TestTool } from './web/system-packages';

const missingOf = (tools: TestTool[]): TestTool[] => tools.filter((tool) => !isInstalled(tool));

const wanted = missingOf(Object.keys(TEST_TOOLS) as TestTool[]);
if (wanted.length > 0) installSystemPackages(wanted);
const left = missingOf(wanted);
if (left.length > 0) {
  console.error(`These could not be installed, so the tests that need them are skipped: ${left.join(', ')}`);
}
