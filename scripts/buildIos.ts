import { runExpo } from './runExpo'

// The Hermes compiler for Linux is an x86-64 binary. Without it the export is JavaScript, which Hermes also runs.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64'

runExpo(['export', '--platform', 'ios', ...(hasHermesCompiler ? [] : ['--no-bytecode']), ...process.argv.slice(2)])
