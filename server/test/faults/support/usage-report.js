// Loaded before the server, since only a process itself can tell its peak memory on every system.
process.on('SIGUSR2', () => console.log(JSON.stringify(process.resourceUsage())));
