import { formatFault } from './validation/fault';
import { findFaults } from './validation/findFaults';
import { readDataFiles } from './validation/readDataFiles';

const dataFiles = readDataFiles();
const faults = findFaults(dataFiles);

for (const fault of faults) {
  console.error(formatFault(fault));
}
console.log(`Checked ${dataFiles.size} files in packages/content/data. Faults: ${faults.length}`);
process.exitCode = faults.length === 0 ? 0 : 1;
