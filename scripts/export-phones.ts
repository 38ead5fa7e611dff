import { runExpo } from './expo';

// Bundling for the phones catches imports that only the browser accepts. Hermes bytecode is left out
// because its compiler does not run on Arm Linux.
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', '.expo/phones']);
