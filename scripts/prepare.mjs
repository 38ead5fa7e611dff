// npm runs `prepare` for a pack, for an install from git, and for a plain install in a checkout.
// Only the first two ship the package, so only they need the build.
import { execSync } from 'node:child_process';

const insideCheckout = process.env.INIT_CWD?.startsWith(process.cwd());
const packing = ['pack', 'publish'].includes(process.env.npm_command);

// The build's output goes to stderr, because `npm pack` answers with the file's name on stdout.
if (packing || !insideCheckout) execSync('npm run build', { stdio: ['ignore', 2, 2] });
