// The server forks its photo readers with this process's arguments. Vitest compiles TypeScript
// only in its own processes, so the readers need the loader that `npm run dev` gives them.
process.execArgv.push('--import', 'tsx');
