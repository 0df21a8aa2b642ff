import { execSync } from 'node:child_process';
import path from 'node:path';

export default function buildServer() {
  execSync('npm run build', { cwd: path.join(__dirname, '../../server') });
}
