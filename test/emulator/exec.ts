// Usage: tsx test/emulator/exec.ts <command> [arguments]
import { reportFailure, runCommand } from './commands';
import { runWithBackend } from './launcher';

runWithBackend((signal) => runCommand(process.argv.slice(2), { signal })).catch(reportFailure);
